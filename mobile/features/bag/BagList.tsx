import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sortable, { type SortableGridProps } from 'react-native-sortables';
import { useAppDispatch } from '../../lib/store';
import { spacing } from '../../lib/theme';
import { BagClubSheet } from './BagClubSheet';
import type { BagEntry } from './bagEntries';
import { BagRow } from './BagRow';
import { deleteBagClub, editBagClub, moveBagClub } from './bagWrites';

interface BagListProps extends Pick<SortableGridProps<BagEntry>, 'scrollableRef'> {
  entries: BagEntry[];
}

export function BagList({ entries, scrollableRef }: BagListProps) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [editedEntry, setEditedEntry] = useState<BagEntry | null>(null);
  const closeSheet = () => setEditedEntry(null);

  return (
    <>
      <Sortable.Grid
        customHandle
        data={entries}
        rowGap={spacing.sm}
        overDrag="vertical"
        activeItemScale={1.02}
        scrollableRef={scrollableRef}
        renderItem={({ item, index }) => (
          <BagRow
            entry={item}
            index={index}
            entryCount={entries.length}
            onPress={() => setEditedEntry(item)}
            onMove={(targetIndex) => void dispatch(moveBagClub(entries, item.id, targetIndex))}
          />
        )}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (toIndex !== fromIndex) void dispatch(moveBagClub(entries, key, toIndex));
        }}
      />
      {editedEntry && (
        <BagClubSheet
          title={t('bag.edit')}
          initialFields={editedEntry}
          onSave={(fields) => {
            void dispatch(editBagClub(editedEntry.id, fields));
            closeSheet();
          }}
          onDelete={() => {
            void dispatch(deleteBagClub(editedEntry.id));
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
