import { visitFaults, visitOnboarding, visitPaywall } from './freeScenarios';
import { visitPreviewReports, visitPreviewTabs } from './previewScenarios';
import {
  visitExtremeFigures,
  visitForms,
  visitPublisher,
} from './proScenarios';
import type { Scenario } from './types';

/** Together these reach every screen. */
export const SCENARIOS: Record<string, Scenario> = {
  'preview-reports': visitPreviewReports,
  'preview-tabs': visitPreviewTabs,
  onboarding: visitOnboarding,
  faults: visitFaults,
  paywall: visitPaywall,
  publisher: visitPublisher,
  forms: visitForms,
  'extreme-figures': visitExtremeFigures,
};

/** Longer than every animation in the app. */
export const SETTLE_DELAY_MS = 700;
