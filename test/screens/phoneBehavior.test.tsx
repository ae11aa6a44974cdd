import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { pressControl } from '~/test/controls';
import { insertShift, insertWorkplace } from '~/test/factories';
import { flushUpdates, renderApp } from '~/test/renderApp';

function renderShiftApp(path) {
  return renderApp({
    path,
    now: '2026-10-21T17:42:00Z',
    seed: (context) => {
      const workplace = insertWorkplace(context);
      insertShift(context, workplace, '2026-10-19 07:00', '2026-10-19 19:00', { id: 'shift' });
    },
  });
}

function getToastBottom(message) {
  let element = screen.getByText(message);
  while (StyleSheet.flatten(element.props.style)?.bottom === undefined) element = element.parent;
  return StyleSheet.flatten(element.props.style).bottom;
}

test('dragging a sheet down asks before discarding text typed after it opened', async () => {
  await renderShiftApp('/shifts/shift');
  await pressControl('Add procedure');
  fireEvent.changeText(screen.getByLabelText('Procedure'), 'Bronchoscopy');

  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  act(() => fireGestureHandler(gesture, [{ translationY: 0 }, { translationY: 400 }]));
  await flushUpdates(500);
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Procedure')).toHaveDisplayValue('Bronchoscopy');
});

test('a failed save is shown above the open keyboard', async () => {
  const { adapters } = await renderShiftApp('/document-header');
  fireEvent.changeText(screen.getByLabelText(/name/i), 'Ana');
  const keyboardEvent = { endCoordinates: { height: 300, screenY: 544 } };
  act(() => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
  adapters.databases.onStatement((sql) => {
    if (sql === 'begin immediate') throw new Error('database or disk is full');
  });

  await pressControl('Save');

  expect(getToastBottom(/space|storage/)).toBe(416);
});

test("a field's error is announced to screen readers", async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await renderApp({ path: '/sign-in/email', plan: null });

  await pressControl('Send code');

  expect(announce.mock.calls).toEqual([['Enter an address such as you@example.com.']]);
});

test('a failed request is announced to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await renderApp({ path: '/sign-in/email', plan: null });
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@example.com');

  await pressControl('Send code');
  await flushUpdates();

  expect(announce.mock.calls).toEqual([['Could not connect. Check your internet and try again.']]);
});

test('text that shrinks to fit has no fixed line height, at any depth', async () => {
  await renderShiftApp('/money');

  const lineHeights = screen.UNSAFE_root.findAll(
    (element) => element.type === 'Text' && element.props.adjustsFontSizeToFit
  )
    .flatMap((text) => text.findAllByType('Text'))
    .map((text) => StyleSheet.flatten(text.props.style).lineHeight);

  expect(new Set(lineHeights)).toEqual(new Set([undefined]));
});
