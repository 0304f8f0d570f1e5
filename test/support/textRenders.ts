import { Children } from 'react';
import * as AppTextModule from '../../src/components/ui/AppText';

/** All text passes through `AppText`, so its calls include text that shows for a single frame. */
const appTextSpy = jest.spyOn(AppTextModule, 'AppText');

/** Returns one string for each render of a text during `action`. */
export async function recordTextRenders(action: () => Promise<unknown>) {
  appTextSpy.mockClear();
  await action();
  return appTextSpy.mock.calls.map(([{ children }]) => Children.toArray(children).join(''));
}
