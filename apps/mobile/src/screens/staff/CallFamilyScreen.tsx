import type { Student } from '@pesantren/contract';
import { useState } from 'react';
import { FamilySheet } from '../../components/CallFamily';
import { t } from '../../locales/translate';
import { DirectoryList } from './DirectoryList';

/** The desks' way to the family of a student who has no case or permit. */
export function CallFamilyScreen() {
  const [chosen, setChosen] = useState<Student>();
  return (
    <>
      <DirectoryList title={t('people.callFamily')} onChoose={setChosen} />
      {chosen && (
        <FamilySheet studentId={chosen.id} studentName={chosen.name} onClose={() => setChosen(undefined)} />
      )}
    </>
  );
}
