import { Label, normalizeLine, type LocationMeta } from '@capsule/contract';
import { useMutation } from '@tanstack/react-query';
import { type } from 'arktype';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState } from 'react';

import type { Coordinates } from '../../../../services/location';
import { useServices } from '../../../../services/ServicesContext';
import { getCoordinates } from '../../cards/locationCoordinates';
import { PERMISSION_NOTICES, type Notice } from '../notices';
import { LABEL_TOO_LONG_MESSAGE } from './formValidation';

const POSITION_UNAVAILABLE_NOTICE: Notice = {
  icon: LocateOff,
  message: 'Couldn’t find your position. Try again, or type the place.',
};

interface LocationForm {
  label: string;
  labelError: string | null;
  isEdited: boolean;
  /** While true, the label is only a name: the device's position is saved whatever it says. */
  usesPosition: boolean;
  isLocating: boolean;
  isSaving: boolean;
  notice: Notice | null;
  changeLabel: (label: string) => void;
  togglePosition: () => void;
  submitForm: () => void;
}

export function useLocationForm(
  savedLocation: LocationMeta | undefined,
  onSave: (location: LocationMeta) => void,
): LocationForm {
  const { location } = useServices();
  const [label, setLabel] = useState(savedLocation?.label ?? '');
  const [labelError, setLabelError] = useState<string | null>(null);

  const positionRequest = useMutation({
    mutationFn: () => location.getCurrentLocation(),
    onSuccess: (result) => {
      if (result.status !== 'located') return;
      const savedLabel = savedLocation?.label ?? '';
      setLabel((typedLabel) => (typedLabel === savedLabel ? (result.label ?? '') : typedLabel));
      setLabelError(null);
    },
  });
  const position = positionRequest.data;

  async function findCoordinates(name: string): Promise<Coordinates | null> {
    if (position?.status === 'located') return position.coordinates;
    const savedCoordinates = savedLocation?.label === name ? getCoordinates(savedLocation) : null;
    return savedCoordinates ?? location.geocodeLabel(name);
  }

  const saveRequest = useMutation({
    mutationFn: async (name: string) => {
      const coordinates = await findCoordinates(name);
      onSave({ label: name, lat: coordinates?.lat ?? null, lng: coordinates?.lng ?? null });
    },
  });

  function submitForm(): void {
    if (saveRequest.isPending) return;
    const name = Label(label);
    if (name instanceof type.errors) {
      setLabelError(normalizeLine(label) ? LABEL_TOO_LONG_MESSAGE : 'Give this place a name.');
    } else {
      saveRequest.mutate(name);
    }
  }

  function getNotice(): Notice | null {
    if (position?.status === 'denied') return PERMISSION_NOTICES.location;
    const isUnavailable = position?.status === 'unavailable' || positionRequest.isError;
    return isUnavailable ? POSITION_UNAVAILABLE_NOTICE : null;
  }

  const usesPosition = position?.status === 'located';
  return {
    label,
    labelError,
    isEdited: label !== (savedLocation?.label ?? ''),
    usesPosition,
    isLocating: positionRequest.isPending,
    isSaving: saveRequest.isPending,
    notice: getNotice(),
    changeLabel: (text) => {
      setLabel(text);
      setLabelError(null);
    },
    togglePosition: () => (usesPosition ? positionRequest.reset() : positionRequest.mutate()),
    submitForm,
  };
}
