import { zodResolver } from '@hookform/resolvers/zod';
import { coordinatesSchema, displayNameSchema, handleSchema } from '@marram/core';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { isRequestError } from '../../lib/api';
import { userUpdated, useUser } from '../../lib/session';
import { useAppDispatch } from '../../lib/store';
import { showErrorToast } from '../../lib/toast';
import { useUpdateProfileMutation } from './accountApi';
import { getHomePlace } from './homePlace';

const placeSchema = coordinatesSchema.extend({ label: z.string() });

const profileFormSchema = z.object({
  displayName: displayNameSchema,
  handle: handleSchema,
  photoUrl: z.string().nullable(),
  home: placeSchema.nullable().pipe(placeSchema),
});

export function useProfileForm() {
  const user = useUser();
  const dispatch = useAppDispatch();
  const [updateProfile, { isLoading: isSaving, isSuccess: isSaved }] = useUpdateProfileMutation();
  const isNewProfile = user.displayName === '';
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      displayName: user.displayName,
      // A new account's generated handle is not offered.
      handle: isNewProfile ? '' : user.handle,
      photoUrl: user.photoUrl,
      home: getHomePlace(user),
    },
  });

  const saveProfile = form.handleSubmit(async ({ displayName, handle, photoUrl, home }) => {
    const { data: savedUser, error } = await updateProfile({
      displayName,
      handle,
      photoUrl: photoUrl === user.photoUrl ? undefined : photoUrl,
      homeName: home.label,
      homeLat: home.lat,
      homeLng: home.lng,
    });
    if (savedUser) {
      dispatch(userUpdated(savedUser));
    } else if (isRequestError(error) && error.code === 'handle_taken') {
      form.setError('handle', { type: 'server', message: error.message }, { shouldFocus: true });
    } else {
      showErrorToast(error);
    }
  });

  return { form, isNewProfile, isSaving, isSaved, saveProfile };
}

export type ProfileFormState = ReturnType<typeof useProfileForm>;
