import type { LucideIcon } from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Column } from './layout';
import { Text } from './text';
import { createStylesHook, useColors } from './theme';
import { fontFamilies, radii } from './tokens';
import { useAnnouncement } from './use-announcement';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  isLabelHidden?: boolean;
  errorText?: string | null;
  icon?: LucideIcon;
  /** Shown inside the field, after the text. */
  trailing?: ReactNode;
  /** Uses large, widely spaced digits. */
  isNumeric?: boolean;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorText = null,
  icon,
  trailing,
  isNumeric = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorText);

  return (
    <Column gap={8}>
      {!isLabelHidden && (
        <Text variant="captionStrong" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[styles.field, isFocused && styles.focused, errorText !== null && styles.invalid]}
      >
        {icon && <Icon icon={icon} size={20} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primarySoft}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isNumeric && styles.numeric,
            inputProps.multiline && styles.multiline,
          ]}
        />
        {trailing}
      </View>
      {errorText !== null && (
        <Text variant="captionStrong" color="dangerText">
          {errorText}
        </Text>
      )}
    </Column>
  );
}

interface SearchFieldProps extends Pick<
  TextFieldProps,
  'placeholder' | 'errorText' | 'onSubmitEditing' | 'returnKeyType'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const clearButton = (
    <IconButton
      icon={X}
      label="Clear search"
      variant="plain"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value === '' ? null : clearButton}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 6,
    backgroundColor: colors.surface,
    borderColor: colors.borderStrong,
    borderWidth: 2,
    borderRadius: radii.button,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.dangerText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: 8,
    fontFamily: fontFamilies.body,
    fontSize: 17,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  numeric: { fontFamily: fontFamilies.heading, fontSize: 26, letterSpacing: 3 },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
}));
