// A browser has no system text size, so the scenario stands in for it.
export const PREVIEW_TEXT_SCALE = window.healthScenario?.fontScale ?? 1;
