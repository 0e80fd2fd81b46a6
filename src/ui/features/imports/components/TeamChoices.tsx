import { plainName } from '@turnout/core/wording/spelling';
import { Row } from '@ui/shared/components/Row';
import { RowGroup } from '@ui/shared/components/RowGroup';
import { SearchField } from '@ui/shared/forms/SearchField';
import { Crest } from '@ui/shared/team/Crest';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const SEARCH_FROM = 12;
const MOST_SHOWN = 40;

export function TeamChoices({
  names,
  onChoose,
}: {
  names: string[];
  onChoose(name: string): void;
}) {
  const { t } = useTranslation('imports');
  const [search, setSearch] = useState('');
  const wanted = plainName(search);
  const found = names.filter(name => plainName(name).includes(wanted));
  const hidden = found.length - MOST_SHOWN;
  return (
    <>
      {names.length >= SEARCH_FROM && (
        <SearchField
          label={t('findTeam')}
          hint={hidden > 0 ? t('moreTeams', { count: hidden }) : undefined}
          error={found.length === 0 ? t('noTeamFound') : undefined}

          value={search}
          onChange={setSearch}
        />
      )}
      {found.length > 0 && (
        <RowGroup>
          {found.slice(0, MOST_SHOWN).map(name => (
            <Row
              key={name}
              title={name}
              leading={<Crest side={{ name }} size={34} />}
              onPress={() => onChoose(name)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
