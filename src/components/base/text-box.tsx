import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, getMaxFontScale, TEXT_VARIANTS } from '@/constants/typography';
import { useIsContentVisible } from '@/hooks/use-is-content-visible';
import { useTheme } from '@/hooks/use-theme';

/** A sheet moves above the keyboard only for its own text input component. */
export const IsInsideSheetContext = createContext(false);

export interface TextBoxProps extends Omit<TextInputProps, 'style' | 'className' | 'onFocus' | 'onBlur'> {
  'aria-label': string;
  isInvalid?: boolean;
  /** Makes a multiline input take its parent's remaining height. */
  shouldFillHeight?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A form passes its field's ref, so that it can focus the first invalid input. */
  ref?: (input: unknown) => void;
}

export function TextBox({
  isInvalid = false,
  shouldFillHeight,
  leading,
  trailing,
  ...inputProps
}: TextBoxProps): ReactElement {
  const { colors } = useTheme();
  const isContentVisible = useIsContentVisible();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;
  const multilineStyle = shouldFillHeight ? styles.fullHeightInput : styles.multilineInput;
  const validBorderColor = isFocused ? colors.link : colors.outline;

  return (
    <View
      className={`flex-row gap-2 rounded-control border bg-cardRaised px-3.5 ${shouldFillHeight ? 'flex-1' : 'items-center'}`}
      style={{ borderColor: isInvalid ? colors.relapse : validBorderColor }}
    >
      {leading}
      <Input
        placeholderTextColor={colors.foregroundMuted}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        autoComplete="off"
        readOnly={!isContentVisible}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && multilineStyle, { color: colors.foreground }]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    // The surrounding border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: FONT_FAMILIES.sans,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  fullHeightInput: { lineHeight: TEXT_VARIANTS.body.lineHeight, textAlignVertical: 'top' },
  multilineInput: { minHeight: 88, maxHeight: 200, textAlignVertical: 'top' },
});
