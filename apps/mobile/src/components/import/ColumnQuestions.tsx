import type { FileColumns } from '@pesantren/contract';
import { t } from '../../locales/translate';
import { joinWithDots } from '../../utils/recordText';
import { Card, Section } from '../Card';
import { Labelled } from '../form/Labelled';
import type { Choice } from '../inputs/Chips';
import { Select } from '../inputs/Select';
import { Checkbox } from '../inputs/Toggles';
import { Text } from '../Text';
import type { QuestionProps } from './answers';

interface Props extends QuestionProps, FileColumns {
  meanings: readonly Choice<string>[];
}

/** Which sheets to read, and what each column holds. */
export function ColumnQuestions({ columns, sheets, meanings, answers, onChange }: Props) {
  const { skip } = answers;
  return (
    <>
      <Text variant="caption">{t('imports.columns.hint')}</Text>
      {sheets.length > 0 && (
        <Section title={t('imports.columns.sheets')}>
          <Card>
            {sheets.map((sheet) => (
              <Checkbox
                key={sheet}
                label={sheet}
                value={!skip.includes(sheet)}
                onChange={(isRead) =>
                  onChange({
                    ...answers,
                    skip: isRead ? skip.filter((one) => one !== sheet) : [...skip, sheet],
                  })
                }
              />
            ))}
          </Card>
        </Section>
      )}
      <Card>
        {columns.map(({ key, sheet, number, heading, samples, meaning }) => {
          const label = heading || t('imports.columns.numbered', { number });
          return (
            <Labelled key={key} label={label} hint={joinWithDots(sheet, samples.join('; '))}>
              <Select
                label={label}
                choices={meanings}
                value={answers.columns[key] ?? meaning}
                onChange={(value) => onChange({ ...answers, columns: { ...answers.columns, [key]: value } })}
              />
            </Labelled>
          );
        })}
      </Card>
    </>
  );
}
