import { zodResolver } from '@hookform/resolvers/zod';
import { newCircleSchema } from '@marram/core';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DiscardGuard,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Section,
} from '../../components';
import { showErrorToast } from '../../lib/toast';
import { useCreateCircleMutation } from './api/circles';
import { CircleNameField } from './CircleNameField';
import { FriendPicker } from './FriendPicker';

export function NewCircleScreen() {
  const { t } = useTranslation('social');
  const [createCircle, { data: circle, isLoading }] = useCreateCircleMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(newCircleSchema),
    // The form keeps its first id, so a retry after a lost reply creates no second circle.
    defaultValues: { id: randomUUID(), name: '', inviteeIds: [] },
  });
  const { field: invitees } = useController({ control, name: 'inviteeIds' });
  const submitForm = handleSubmit((values) => createCircle(values).unwrap().catch(showErrorToast));

  useEffect(() => {
    if (circle) router.replace(`/conversation/${circle.id}`);
  }, [circle]);

  return (
    <Screen title={t('circle.newTitle')}>
      <ScreenScrollView>
        <CircleNameField control={control} name="name" />
        <Section title={t('circle.inviteFriends')}>
          <FriendPicker selectedIds={invitees.value} onChange={invitees.onChange} />
        </Section>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          variant="primary"
          label={t('circle.create')}
          isBusy={isLoading}
          onPress={() => void submitForm()}
        />
      </ScreenFooter>
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !circle} />
    </Screen>
  );
}
