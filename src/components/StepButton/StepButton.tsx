import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useEffectEvent, useState } from 'react';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import {
  PressableSurface,
  type DisabledProps,
} from '@/components/PressableSurface/PressableSurface';
import { layoutSizes } from '@/styles/layoutSizes';

import { styles } from './StepButton.styles';

interface StepButtonProps extends DisabledProps {
  icon: LucideIcon;
  label: string;
  onStep: () => void;
  compact?: boolean;
  light?: boolean;
}

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 140;

/** Calls `onStep` on a tap, and repeatedly while it is held. */
export function StepButton({
  icon,
  label,
  onStep,
  compact,
  light,
  ...disabledProps
}: StepButtonProps) {
  const [isHeld, setIsHeld] = useState(false);
  const isLight = light && !disabledProps.disabled;
  const repeatStep = useEffectEvent(onStep);
  // A button that is disabled during a press may never report its release.
  if (isHeld && disabledProps.disabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  // A long press suppresses `onPress`, and its release can arrive before the effect has run.
  function startHold() {
    onStep();
    setIsHeld(true);
  }

  return (
    <PressableSurface
      aria-label={label}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => onStep()}
      onLongPress={startHold}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, compact && styles.compact, isLight && styles.light]}
      {...disabledProps}
    >
      <AppIcon icon={icon} size={layoutSizes.icon.lg} color={isLight ? 'textOnSelected' : 'text'} />
    </PressableSurface>
  );
}
