import {
  areEnough,
  COLUMN_ROLES,
  type ColumnChoices,
  type ColumnRole,
  type ImportPreview,
} from '@turnout/core/imports/preview';
import { Button } from '@ui/shared/components/Button';
import { Text } from '@ui/shared/components/Text';
import { SelectField } from '@ui/shared/forms/SelectField';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Step } from './Step';

const UNUSED = 'unused';
const NO_ROLES: ColumnChoices = Object.fromEntries(COLUMN_ROLES.map(role => [role, null]));

type ColumnsStepProps = {
  failure?: string;
  preview: ImportPreview;
  onAnswer(columns: ColumnChoices): void;
};

export function ColumnsStep({ failure, preview, onAnswer }: ColumnsStepProps) {
  const { t } = useTranslation('imports');
  const [columns, setColumns] = useState({ ...NO_ROLES, ...preview.columns });
  const roleOf = (index: number) => COLUMN_ROLES.find(role => columns[role] === index);
  const options = [
    { value: UNUSED, label: t('columns.unused') } as const,
    ...COLUMN_ROLES.map(role => ({ value: role, label: t(`role.${role}`) })),
  ];

  function assign(index: number, role: ColumnRole | typeof UNUSED) {
    const before = roleOf(index);
    setColumns({
      ...columns,
      ...(before && { [before]: null }),
      ...(role !== UNUSED && { [role]: index }),
    });
  }

  return (
    <Step
      asks="columns"
      failure={failure}
      footer={
        <Button
          label={t('continue')}
          disabled={!areEnough(columns)}
          onPress={() => onAnswer(columns)}
        />
      }
    >
      <Text tone="secondary">{t('columns.help')}</Text>
      {preview.headers.map(
        ({ name, example }, index) =>
          !!example && (
            <SelectField
              key={index}
              label={name || t('columns.unnamed', { number: index + 1 })}
              hint={t('columns.example', { example })}
              options={options}
              value={roleOf(index) ?? UNUSED}
              onChange={role => assign(index, role)}
            />
          ),
      )}
    </Step>
  );
}
