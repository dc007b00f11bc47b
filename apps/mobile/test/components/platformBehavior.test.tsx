import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { BareTextInput } from '../../src/components/BareTextInput';
import { Footer } from '../../src/components/Footer';
import { KeyboardScreenBody } from '../../src/components/KeyboardScreenBody';
import { Screen } from '../../src/components/Screen';
import { ScreenBody } from '../../src/components/ScreenBody';
import { Text } from '../../src/components/Text';
import { Toast } from '../../src/components/Toast';
import { THEME_COLORS, withOpacity } from '../../src/theme/colors';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { renderComponent } from './renderComponent';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const FOOTER = <Text>Continue</Text>;

function renderScreen(body) {
  renderComponent(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen>{body}</Screen>
    </SafeAreaInsetsContext>,
  );
}

describe('safe areas', () => {
  it('a screen starts below the status bar', () => {
    renderScreen(<ScreenBody />);

    expect(screen.root).toHaveStyle({ paddingTop: INSETS.top });
  });

  it.each([
    ['ScreenBody', ScreenBody],
    ['KeyboardScreenBody', KeyboardScreenBody],
  ])('the footer of %s ends above the home indicator', (_, Body) => {
    renderScreen(<Body footer={FOOTER} />);

    const { paddingBottom } = StyleSheet.flatten(screen.UNSAFE_getByType(Footer).props.style);

    expect(paddingBottom).toBeGreaterThanOrEqual(INSETS.bottom);
  });
});

describe('keyboard', () => {
  it('covers only the safe-area padding of the footer', () => {
    renderScreen(<KeyboardScreenBody footer={FOOTER} />);

    const stickyView = screen.UNSAFE_root.find((node) => node.props.offset !== undefined);

    expect(stickyView.props.offset.opened).toBeLessThanOrEqual(INSETS.bottom);
  });

  it('leaves room for the footer below the focused field', () => {
    renderScreen(<KeyboardScreenBody footer={FOOTER} />);
    const footerHeight = 200;

    fireEvent(screen.getByText('Continue'), 'layout', {
      nativeEvent: { layout: { height: footerHeight } },
    });

    expect(screen.UNSAFE_getByType(ScrollView).props.bottomOffset).toBeGreaterThan(
      footerHeight - INSETS.bottom,
    );
  });

  it('follows a downward drag on iOS only', () => {
    renderScreen(<KeyboardScreenBody />);

    const expectedMode = Platform.select({ ios: 'interactive', android: 'none' });
    expect(screen.UNSAFE_getByType(ScrollView).props.keyboardDismissMode).toBe(expectedMode);
  });

  it('is dark in the dark theme', () => {
    renderComponent(
      <ThemeProvider preference="dark">
        <BareTextInput accessibilityLabel="Note" />
      </ThemeProvider>,
    );

    expect(screen.getByLabelText('Note')).toHaveProp('keyboardAppearance', 'dark');
  });
});

it('selected text has a translucent highlight on Android, which adds no opacity itself', () => {
  const { accent } = THEME_COLORS.light;

  renderComponent(<BareTextInput accessibilityLabel="Note" />);

  const expectedColor = Platform.select({ ios: accent, android: withOpacity(accent, 0.3) });
  expect(screen.getByLabelText('Note')).toHaveProp('selectionColor', expectedColor);
});

it('a toast uses a window overlay on iOS only', () => {
  renderComponent(<Toast message="Name changed" tone="success" />);

  const expectedCount = Platform.select({ ios: 1, android: 0 });
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(expectedCount);
});

it('text follows the system text size up to 200%', () => {
  renderComponent(<Text>Library</Text>);

  expect(screen.getByText('Library')).toHaveProp('maxFontSizeMultiplier', 2);
});
