import { MAX_SEARCH_LENGTH } from '@marram/core';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, QueryFallback, SearchField, Sheet } from '../../components';
import { PlaceResultRow } from './ResultRows';
import type { NamedPlace } from './searchSlice';
import { useSearchResults } from './useSearchResults';

interface PlacePickerSheetProps extends PropsWithChildren {
  title: string;
  onSelect: (place: NamedPlace) => void;
  onClose: () => void;
}

function PlaceResults({ text, onSelect }: { text: string; onSelect: (place: NamedPlace) => void }) {
  const { t } = useTranslation('search');
  const { query, results, searchedText } = useSearchResults(text, 'places');

  if (!results) return <QueryFallback query={query} skeletonCount={2} />;
  if (results.places.length === 0) {
    return (
      <EmptyState
        icon="location"
        title={t('noResultsTitle', { query: searchedText })}
        message={t('noPlacesMessage')}
      />
    );
  }
  return (
    <Column>
      {results.places.map((place) => (
        <PlaceResultRow key={place.id} place={place} onSelect={onSelect} />
      ))}
    </Column>
  );
}

/** `children` are shortcuts, shown while the field is empty. The caller closes the sheet. */
export function PlacePickerSheet({ title, onSelect, onClose, children }: PlacePickerSheetProps) {
  const { t } = useTranslation('search');
  const [text, setText] = useState('');
  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <SearchField
        autoFocus
        label={t('placeLabel')}
        hint={t('placeHint')}
        maxLength={MAX_SEARCH_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {text.trim() === '' ? children : <PlaceResults text={text} onSelect={onSelect} />}
    </Sheet>
  );
}
