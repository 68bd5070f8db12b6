import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { advanceTime } from './render-app';

type Role = Parameters<typeof screen.getByRole>[0];
type TestElement = ReturnType<typeof screen.getByRole>;

async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function chooseOption(name: string | RegExp): Promise<void> {
  return pressControl('radio', name);
}

export function toggleCheckbox(name: string | RegExp): Promise<void> {
  return pressControl('checkbox', name);
}

/** React Navigation gives a tab the button role on iOS. */
export function openTab(name: string): Promise<void> {
  return pressControl(/^(tab|button)$/, name);
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pressReturnKey(label: string | RegExp): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime();
}

/** Fires a scroll event on the scroll view that contains `element`. */
export async function scrollToOffset(
  element: TestElement,
  contentOffset: { x: number; y: number },
): Promise<void> {
  await act(async () => fireEvent.scroll(element, { nativeEvent: { contentOffset } }));
  await advanceTime();
}

/** Presses Android's back button, or reports the iOS back swipe that the native stack canceled. */
export async function performSystemBack(): Promise<void> {
  await act(async () => {
    if (Platform.OS === 'android') {
      DeviceEventEmitter.emit('hardwareBackPress');
    } else {
      const { props } = screen.UNSAFE_getByProps({ preventNativeDismiss: true });
      props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
    }
  });
  await advanceTime();
}

export async function openPersonalRecipe(name: string): Promise<void> {
  await openTab('My Recipes');
  await pressButton(name);
}

export async function deleteOpenRecipe(): Promise<void> {
  await pressButton('More actions');
  await pressButton('Delete recipe');
  await pressButton('Delete');
}
