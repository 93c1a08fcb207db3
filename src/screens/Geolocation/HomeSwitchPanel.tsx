import { useMutation } from '@tanstack/react-query';

import { updateHome, type Home } from '@/api/generated';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useTranslation } from '@/localization/useTranslation';
import { showErrorToast } from '@/store/showErrorToast';
import { applyHome } from '@/store/useSnapshotStore';

/** The owner's `geoEnabled` switch. */
export function HomeSwitchPanel({ home }: { home: Home }) {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const missingPinReason =
    home.lat === null ? t('geolocation.homeSwitch.needsLocation') : undefined;
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (geoEnabled: boolean) =>
      updateHome({ path: { homeId: home.id }, body: { geoEnabled } }),
    onSuccess: ({ data }) => applyHome(data),
    onError: showErrorToast,
  });

  return (
    <SurfacePanel>
      <SwitchRow
        label={t('geolocation.homeSwitch.label')}
        subtitle={missingPinReason ?? t('geolocation.homeSwitch.detail')}
        value={isPending ? variables : home.geoEnabled}
        onChange={(geoEnabled) => mutate(geoEnabled)}
        disabled={home.lat === null || connectionBlock.disabled || isPending}
        disabledReason={missingPinReason ?? connectionBlock.disabledReason}
      />
    </SurfacePanel>
  );
}
