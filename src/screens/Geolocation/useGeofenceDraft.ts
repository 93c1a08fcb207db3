import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { updateHome, type Home } from '@/api/generated';
import { useTranslation } from '@/localization/useTranslation';
import { getHomePin } from '@/presence/participation';
import type { Coordinates } from '@/services/LocationService';
import { getServices } from '@/services/services';
import { showErrorToast } from '@/store/showErrorToast';
import { applyHome } from '@/store/useSnapshotStore';
import { showToast } from '@/store/useToastStore';

import type { GeofenceValues } from './geofenceSchema';

/** About 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6;

interface GeofenceEdits {
  pin?: Coordinates;
  radiusM?: number;
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

/** Edits stay a draft until saved, since a pin moved by accident would turn the heating down. */
export function useGeofenceDraft(home: Home) {
  const t = useTranslation();
  const { location } = getServices();
  const [editsByHomeId, setEditsByHomeId] = useState<Record<string, GeofenceEdits>>({});
  const pin = editsByHomeId[home.id]?.pin ?? getHomePin(home);
  const radiusM = editsByHomeId[home.id]?.radiusM ?? home.radiusM;
  const hasChanges = pin?.lat !== home.lat || pin.lng !== home.lng || radiusM !== home.radiusM;

  const addEdits = (edits: GeofenceEdits) =>
    setEditsByHomeId((current) => ({ ...current, [home.id]: { ...current[home.id], ...edits } }));
  const clearEdits = (homeId: string) =>
    setEditsByHomeId((current) => ({ ...current, [homeId]: {} }));
  const movePin = ({ lat, lng }: Coordinates) =>
    addEdits({ pin: { lat: roundDegrees(lat), lng: roundDegrees(lng) } });

  const saveMutation = useMutation({
    mutationFn: (body: GeofenceValues) => updateHome({ path: { homeId: home.id }, body }),
    onSuccess: ({ data }) => {
      applyHome(data);
      clearEdits(data.id);
      showToast({ tone: 'success', message: t('geolocation.area.saved') });
    },
    onError: showErrorToast,
  });

  const positionMutation = useMutation({
    mutationFn: () => location.getCurrentPosition(),
    onSuccess: (position) => {
      if (position) return movePin(position);
      const action = {
        label: t('geolocation.permission.openSettings'),
        onPress: () => void location.openSettings(),
      };
      showToast({ tone: 'error', message: t('geolocation.area.positionDenied'), action });
    },
    onError: () => showToast({ tone: 'error', message: t('geolocation.area.positionFailed') }),
  });

  return {
    pin,
    radiusM,
    unsavedValues: pin && hasChanges ? { ...pin, radiusM } : null,
    isSaving: saveMutation.isPending,
    isLocating: positionMutation.isPending,
    movePin,
    movePinToPhone: () => positionMutation.mutate(),
    setRadius: (nextRadiusM: number) => addEdits({ radiusM: nextRadiusM }),
    discardChanges: () => clearEdits(home.id),
    /** `values` become the draft first, so that a failed save keeps them. */
    saveValues: (values: GeofenceValues) => {
      addEdits({ pin: { lat: values.lat, lng: values.lng }, radiusM: values.radiusM });
      saveMutation.mutate(values);
    },
  };
}

export type GeofenceDraft = ReturnType<typeof useGeofenceDraft>;
