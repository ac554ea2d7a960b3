import type { SubjectMatch } from '@pesantren/contract';
import { useMe } from '../../hooks/useMe';
import { t } from '../../locales/translate';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { Labelled } from '../form/Labelled';
import { Select } from '../inputs/Select';
import { Checkbox } from '../inputs/Toggles';
import type { QuestionProps } from './answers';

function answerIn({ outcome, subject }: SubjectMatch): string | undefined {
  if (outcome === 'unmatched') return undefined;
  return outcome === 'new' ? 'new' : (subject ?? 'ignore');
}

/** Which of the school's subjects each name in the file means. */
export function SubjectQuestions({
  matches,
  answers,
  onChange,
}: QuestionProps & { matches: SubjectMatch[] }) {
  const { curriculum } = useMe().school;
  const subjects = [...curriculum]
    .sort((a, b) => Number(a.isRetired) - Number(b.isRetired))
    .map(({ name }) => ({ value: name, label: name }));
  return (
    <>
      <Callout tone="waiting" title={t('imports.subjects.question')} text={t('imports.subjects.hint')} />
      <Card>
        {matches.map((match) => {
          const { text, isName, outcome, subject } = match;
          const label = text || t('imports.subjects.unnamed');
          const hint = subject
            ? t('imports.subjects.maybe', { subject })
            : !isName && t('imports.subjects.unnamedHint');
          return (
            <Labelled key={text} label={label} hint={(outcome === 'unmatched' && hint) || undefined}>
              <Select
                label={label}
                choices={[
                  ...subjects,
                  ...(isName ? [{ value: 'new', label: t('imports.subjects.new') }] : []),
                  { value: 'ignore', label: t('imports.meaning.ignore') },
                ]}
                value={answers.subjects[text] ?? answerIn(match)}
                onChange={(value) =>
                  onChange({ ...answers, subjects: { ...answers.subjects, [text]: value } })
                }
              />
            </Labelled>
          );
        })}
        {matches.some(({ isName }) => isName) && (
          <Checkbox
            label={t('imports.subjects.remember')}
            value={answers.remember}
            onChange={(remember) => onChange({ ...answers, remember })}
          />
        )}
      </Card>
    </>
  );
}
