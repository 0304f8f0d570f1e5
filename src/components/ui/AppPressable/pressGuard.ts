const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DISTANCE = 24;

export interface Press {
  /** Equal for two presses that do the same thing to the same subject. */
  actionKey: string;
  pageX: number;
  pageY: number;
  timeMs: number;
}

/** Keeps the second tap of a double tap from reaching whatever has appeared under the finger. */
export class PressGuard {
  private lastPress?: Press;

  /** A rejected press does not prolong the guard. */
  acceptPress(press: Press): boolean {
    const { lastPress } = this;
    if (lastPress && lastPress.actionKey !== press.actionKey && isDoubleTap(lastPress, press)) {
      return false;
    }
    this.lastPress = press;
    return true;
  }
}

function isDoubleTap(first: Press, second: Press): boolean {
  const distance = Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY);
  return Math.abs(second.timeMs - first.timeMs) <= DOUBLE_TAP_MS && distance <= DOUBLE_TAP_DISTANCE;
}
