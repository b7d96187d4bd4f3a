import { useTranslation } from 'react-i18next';

import { useSubmit } from '@/hooks';
import { useDeletePhotoMutation } from '@/services/api/generated/api';
import { useAppDispatch } from '@/store/hooks';

import { isStored, type AnyPhoto } from './photo-pairs';
import { discardPhoto } from './photo-queue';

/** Returns a function that asks for confirmation, then deletes a photo from the server or the queue. */
export function useDeletePhoto(): (photo: AnyPhoto) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deletePhoto] = useDeletePhotoMutation();

  return useSubmit(
    (photo: AnyPhoto) =>
      isStored(photo) ? deletePhoto({ id: photo.id }).unwrap() : dispatch(discardPhoto(photo.id)),
    {
      confirmation: {
        title: t('photos.delete.title'),
        message: t('photos.delete.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      successMessage: t('photos.delete.done'),
    },
  ).submit;
}
