/** Fixed when the app is bundled: see the README. With neither set, the app contacts nothing. */
export const buildConfig: { feedbackUrl: string | undefined; sentryDsn: string | undefined } = {
  feedbackUrl: process.env.EXPO_PUBLIC_FEEDBACK_URL,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
};
