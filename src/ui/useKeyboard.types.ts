export interface KeyboardState {
  open: boolean;
  /** How much of the screen's foot it hides that no `KeyboardAvoidingView` makes up for. */
  unavoided: number;
}
