import { limits } from '@pesantren/contract';
import MessageSquarePlusIcon from 'lucide-react-native/icons/message-square-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../components/Badges';
import { Callout } from '../../../components/Callout';
import { Rows } from '../../../components/Card';
import { Labelled } from '../../../components/form/Labelled';
import { IconButton } from '../../../components/IconButton';
import { TextBox } from '../../../components/inputs/TextBox';
import { Inline } from '../../../components/Layout';
import { Row } from '../../../components/Row';
import { t } from '../../../locales/translate';
import { radii, sizes, space } from '../../../theme';
import { joinWithDots } from '../../../utils/recordText';
import { type DraftLine, overtakenText, type ScoreDraft } from './useScoreDraft';

function ScoreRow({ draft, line, index }: { draft: ScoreDraft; line: DraftLine; index: number }) {
  const { name, studentNo } = line.stored.student;
  const [isOpened, setOpened] = useState(false);
  const showsComment = !line.isLocked && (isOpened || Boolean(line.comment || line.stored.comment));
  const commentLabel = t('assessments.sheet.comment', { name });
  const controls = (
    <Inline gap="s">
      {line.comment !== undefined && !showsComment && (
        <IconButton icon={MessageSquarePlusIcon} label={commentLabel} onPress={() => setOpened(true)} />
      )}
      <TextBox
        ref={(box) => draft.holdBox(index, box)}
        label={name}
        value={line.text}
        onChangeText={(text) => draft.type(line, { text })}
        onSubmitEditing={() => draft.focusAfter(index)}
        submitBehavior="submit"
        enterKeyHint="next"
        inputMode="decimal"
        selectTextOnFocus
        isInvalid={Boolean(line.error)}
        style={styles.box}
      />
    </Inline>
  );
  return (
    <View style={(showsComment || Boolean(line.error)) && styles.tall}>
      <Labelled error={line.error}>
        <Row
          title={name}
          caption={
            line.isLocked || line.isOvertaken
              ? t('staff.scores.byColleague')
              : joinWithDots(studentNo, line.stored.caption)
          }
          trailing={line.isLocked ? <Pill tone="neutral" label={line.text} /> : controls}
        />
        {showsComment && (
          <TextBox
            multiline
            autoFocus={isOpened}
            label={commentLabel}
            placeholder={t('assessments.sheet.commentHint')}
            maxLength={limits.commentLength}
            value={line.comment}
            onChangeText={(comment) => draft.type(line, { comment })}
            style={styles.comment}
          />
        )}
      </Labelled>
    </View>
  );
}

export function ScoreRows({ draft }: { draft: ScoreDraft }) {
  const overtaken = draft.lines.filter(({ isOvertaken }) => isOvertaken);
  return (
    <>
      {overtaken.length > 0 && <Callout tone="waiting" text={overtakenText(overtaken)} />}
      <Rows>
        {draft.lines.map((line, index) => (
          <ScoreRow key={line.stored.student.id} draft={draft} line={line} index={index} />
        ))}
      </Rows>
    </>
  );
}

const styles = StyleSheet.create({
  tall: { paddingBottom: space.m },
  box: {
    width: 76,
    minHeight: sizes.target,
    paddingHorizontal: space.s,
    borderRadius: radii.tile,
    textAlign: 'center',
  },
  comment: { minHeight: 72, borderRadius: radii.tile },
});
