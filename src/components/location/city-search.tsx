import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { getErrorMessage, type City } from '@/api';
import { Button, Column, ListCard, ListRow, Text, TextField } from '@/components/ui';
import { translate } from '@/i18n';
import { MAX_SEARCH_TEXT_LENGTH, useCitySearchQuery } from '@/queries/places';
import { colors } from '@/theme';

type CitySearchProps = { onSelect: (city: City) => void; autoFocus?: boolean };

/** A text field over the matching cities. Place it in a scroll view. */
export function CitySearch({ onSelect, autoFocus }: CitySearchProps) {
  const [text, setText] = useState('');
  const { data: cities, error, isFetching, refetch } = useCitySearchQuery(text);

  return (
    <Column>
      <TextField
        label={translate('location.cityLabel')}
        placeholder={translate('location.cityPlaceholder')}
        icon="search"
        value={text}
        onChangeText={setText}
        error={error ? getErrorMessage(error) : undefined}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="words"
        textContentType="addressCity"
        returnKeyType="search"
        trailing={isFetching && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      />
      {error && <Button label={translate('common.retry')} variant="text" onPress={refetch} />}
      {cities?.length === 0 && (
        <Text color="textSecondary" aria-live="polite">
          {translate('location.noCity')}
        </Text>
      )}
      {cities && cities.length > 0 && (
        <ListCard>
          {cities.map((city) => (
            <ListRow
              key={`${city.name},${city.lat},${city.lng}`}
              icon="location-outline"
              title={city.name}
              subtitle={city.region ? `${city.region}, ${city.country}` : city.country}
              onPress={() => onSelect(city)}
            />
          ))}
        </ListCard>
      )}
    </Column>
  );
}
