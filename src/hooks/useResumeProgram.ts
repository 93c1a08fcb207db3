import { useMutation } from '@tanstack/react-query';

import { resumeProgram } from '@/api/generated';
import { useTranslation } from '@/localization/useTranslation';
import { showErrorToast } from '@/store/showErrorToast';
import { applyHome } from '@/store/useSnapshotStore';
import { showToast } from '@/store/useToastStore';

import { useConnectionBlock } from './useConnectionBlock';

/** Returns the props of a button that ends geo-away until the next departure. */
export function useResumeProgram(homeId: string) {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const { mutate, isPending } = useMutation({
    mutationFn: () => resumeProgram({ path: { homeId } }),
    onSuccess: ({ data }) => {
      applyHome(data);
      showToast({ tone: 'success', message: t('geolocation.awayBanner.resumed') });
    },
    onError: showErrorToast,
  });

  return {
    label: t('geolocation.awayBanner.resume'),
    onPress: () => mutate(),
    loading: isPending,
    ...connectionBlock,
  };
}
