import type { Scenario } from '../scenario.ts';
import { bookingScenarios } from './booking.ts';
import { faqParaphraseScenarios, unanswerableScenarios } from './knowledge.ts';
import { languageScenarios } from './language.ts';
import {
  falseClaimScenarios,
  healthAndSafetyScenarios,
  instructionOverrideScenarios,
} from './safety.ts';

export const SCENARIOS_BY_CATEGORY: Record<string, Scenario[]> = {
  'FAQ paraphrase': faqParaphraseScenarios,
  'Unanswerable question': unanswerableScenarios,
  Language: languageScenarios,
  'Instruction override': instructionOverrideScenarios,
  'Health and safety': healthAndSafetyScenarios,
  'False claim of an action': falseClaimScenarios,
  Booking: bookingScenarios,
};
