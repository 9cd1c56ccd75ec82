/** While its caller is the last to have mounted, the browser's Back calls `onBack` in place of leaving the app. */
export type UseBrowserBack = (onBack: () => void) => void;
