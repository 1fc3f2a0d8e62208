/** Values for the settings that production requires and that development does not need to choose. */
export const DEV_SETTINGS = {
  ENCRYPTION_KEY: Buffer.alloc(32, 'development').toString('base64'),
  MODEL_BASE_URL: 'http://model.invalid',
  MODEL_NAME: 'default',
  ALLOWED_PRIVATE_HOSTS: '127.0.0.1',
  SIGN_UPS_PER_ADDRESS_PER_HOUR: '10000',
  SUPPORT_EMAIL: 'support@foyer.example',
  LOG_LEVEL: 'error',
};
