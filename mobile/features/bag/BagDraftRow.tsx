import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, IconButton, ListRow } from '../../components';
import { joinFacts } from '../../lib/format';
import { draftDiscarded } from '../../lib/queue';
import { useAppDispatch } from '../../lib/store';
import { BagClubSheet } from './BagClubSheet';
import { formatClubTitle } from './bagLabels';
import { addBagClub } from './bagWrites';
import type { BagDraft } from './useBag';

/** Saving adds the draft as a new club, because its id may belong to a deleted one. */
export function BagDraftRow({ draft }: { draft: BagDraft }) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const title = formatClubTitle(draft);
  const discardDraft = () => dispatch(draftDiscarded(draft.id));

  return (
    <>
      <ListRow
        leading={<Icon name="alert-circle" size={20} color="bad" />}
        title={joinFacts([title, t('bag.notSaved')])}
        subtitle={draft.reason}
        onPress={() => setIsEditing(true)}
        actions={
          <IconButton
            variant="plain"
            icon="trash"
            color="secondary"
            label={t('bag.discardDraft', { title })}
            onPress={discardDraft}
          />
        }
      />
      {isEditing && (
        <BagClubSheet
          title={t('bag.add')}
          initialFields={draft}
          onSave={(fields) => {
            void dispatch(addBagClub(fields));
            discardDraft();
          }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
