import { runEntryPoint } from '../src/run-entry-point.ts';
import { startDevServer } from './dev-server.ts';
import { createFakeBotToken } from './fakes/messengers/credentials.ts';
import { OWNER_EMAIL, TEST_PASSWORD } from './seed/salon.ts';

await runEntryPoint(async () => {
  const { config, usesRealModel } = await startDevServer();
  const model = usesRealModel
    ? `${config.MODEL_NAME} at ${config.MODEL_BASE_URL}`
    : 'the fake (set MODEL_BASE_URL and MODEL_NAME for a real one)';
  console.log(`
Foyer's dev server is running on port ${config.PORT}.

  Browser preview  ${config.APP_URL}
  Simulator        http://localhost:${config.PORT}/simulator
  Test login       ${OWNER_EMAIL} / ${TEST_PASSWORD}
  Fake bot token   ${createFakeBotToken()}
  Model            ${model}
`);
});
