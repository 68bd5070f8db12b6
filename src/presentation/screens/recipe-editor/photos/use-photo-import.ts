import { useEffect, useEffectEvent, useState } from 'react';

import { importPhoto } from '@application/recipes/import-photo';
import { CameraPermissionError } from '@domain/errors';
import { RECIPE_LIMITS, type Photo } from '@domain/recipes/recipe';
import { showErrorToast } from '@presentation/components/overlays/toast';
import { describePhotoError } from '@presentation/error-messages';
import { useApp } from '@presentation/hooks/use-app';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';

import type { RecipeFormApi } from '../use-recipe-form';

export interface PhotoImport {
  takePhoto: () => void;
  chooseFromLibrary: () => void;
  isImporting: boolean;
  isCameraDenied: boolean;
}

interface PhotoImportOptions {
  isResumed: boolean;
  saveDraft: () => Promise<void>;
}

export function usePhotoImport(
  { getValues, setValue }: RecipeFormApi,
  { isResumed, saveDraft }: PhotoImportOptions,
): PhotoImport {
  const app = useApp();
  const { photoPicker } = app.services;
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  function getRemainingCount(): number {
    return RECIPE_LIMITS.maxPhotoCount - getValues('photos').length;
  }

  function showError(error: unknown): void {
    if (error instanceof CameraPermissionError) {
      setIsCameraDenied(true);
    } else {
      showErrorToast(describePhotoError(error));
    }
  }

  function appendPhoto(photo: Photo): Promise<void> {
    setValue('photos', [...getValues('photos'), photo], { shouldDirty: true });
    return saveDraft();
  }

  async function importPhotos(sourceUris: string[]): Promise<void> {
    // Some Android pickers ignore the selection limit.
    const acceptedUris = sourceUris.slice(0, getRemainingCount());
    if (acceptedUris.length < sourceUris.length) {
      showErrorToast({ title: `A recipe holds up to ${RECIPE_LIMITS.maxPhotoCount} photos` });
    }
    // One at a time, because each decoded camera photo takes tens of megabytes.
    for (const sourceUri of acceptedUris) {
      await importPhoto(app, sourceUri).then(appendPhoto, showError);
    }
  }

  async function pickAndImport(pickUris: () => Promise<string[]>): Promise<void> {
    // Android may destroy the app's activity while the picker is open.
    await saveDraft();
    await pickUris().then(importPhotos, showError);
  }

  const [takePhoto, isTakingPhoto] = useExclusiveAction(() => {
    setIsCameraDenied(false);
    return pickAndImport(() => photoPicker.takePhoto());
  });
  const [chooseFromLibrary, isChoosing] = useExclusiveAction(() =>
    pickAndImport(() => photoPicker.chooseFromLibrary(getRemainingCount())),
  );

  const [recoverPendingPhotos, isRecovering] = useExclusiveAction(() =>
    photoPicker.getPendingUris().then(importPhotos, showError),
  );
  const handleResume = useEffectEvent(recoverPendingPhotos);
  useEffect(() => {
    if (isResumed) {
      handleResume();
    }
  }, [isResumed]);

  return {
    takePhoto,
    chooseFromLibrary,
    isImporting: isTakingPhoto || isChoosing || isRecovering,
    isCameraDenied,
  };
}
