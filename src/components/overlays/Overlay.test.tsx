import { render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Overlay } from './Overlay';

const OVERLAY = <Overlay label="Sign in" onClose={() => {}} />;

describe('on iOS', () => {
  test('two overlays are both shown in the window', () => {
    render(
      <>
        {OVERLAY}
        {OVERLAY}
      </>,
    );

    expect(screen.UNSAFE_getAllByType(FullWindowOverlay)).toHaveLength(2);
  });

  test('an overlay closes the keyboard of the screen beneath it', () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    render(OVERLAY);

    expect(dismiss).toHaveBeenCalledTimes(1);
  });
});
