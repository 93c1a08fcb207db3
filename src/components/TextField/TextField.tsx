import type { LucideIcon } from 'lucide-react-native';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { countNameCharacters } from '@/api/inputSchemas';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { FieldError } from '@/components/FieldError/FieldError';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { useIsRightToLeft } from '@/localization/useLanguage';
import { colors } from '@/styles/colors';

import { styles } from './TextField.styles';

export interface TextFieldProps extends TextInputProps, DisabledProps {
  label: string;
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  /** Shows a counter. Longer text is kept, for the form's validation to refuse. */
  characterLimit?: number;
  variant?: 'default' | 'code' | 'onGradient';
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  icon,
  characterLimit,
  variant = 'default',
  disabled = false,
  disabledReason,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const textAlign = useIsRightToLeft() ? 'right' : 'left';
  const isOnGradient = variant === 'onGradient';
  const mutedColor = isOnGradient ? 'selectedFill' : 'textMuted';
  const characterCount = countNameCharacters(inputProps.value ?? '');

  return (
    <View style={styles.field}>
      {!hideLabel && <SectionTitle title={label} />}
      <View
        style={[
          styles.frame,
          isOnGradient && styles.frameOnGradient,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
        ]}
      >
        {icon && <AppIcon icon={icon} color={mutedColor} />}
        <TextInput
          aria-label={label}
          aria-disabled={disabled}
          accessibilityHint={disabled ? disabledReason : (error ?? hint)}
          editable={!disabled}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.4}
          placeholderTextColor={colors[mutedColor]}
          selectionColor={colors.accentOnDark}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { textAlign },
            variant === 'code' && styles.codeInput,
            disabled && styles.disabledInput,
            style,
          ]}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            color={characterCount > characterLimit ? 'danger' : mutedColor}
          >
            {`${characterCount}/${characterLimit}`}
          </AppText>
        )}
      </View>
      {error ? <FieldError message={error} color={isOnGradient ? 'text' : 'danger'} /> : null}
      {hint && !error ? (
        <AppText variant="secondary" color={mutedColor} style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
