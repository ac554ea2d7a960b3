import BriefcaseIcon from 'lucide-react-native/icons/briefcase';
import { Rows, Section } from '../../components/Card';
import { Placeholder } from '../../components/Placeholder';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { toolGroups, useMenu } from '../../hooks/useMenu';
import { t } from '../../locales/translate';
import { staffRolesText } from '../../utils/recordText';

/** The staff's and the admin's tools, each shown by role and feature flag. */
export function WorkScreen() {
  const { roles } = useMe();
  const tools = useMenu('tool');
  return (
    <Screen title={t('home.work')} subtitle={staffRolesText(roles)}>
      {!tools.length && (
        <Placeholder icon={BriefcaseIcon} title={t('home.noTools')} text={t('common.notAvailableHint')} />
      )}
      {toolGroups.map((group) => {
        const inGroup = tools.filter((tool) => tool.group === group);
        return (
          inGroup.length > 0 && (
            <Section key={group} title={t(`home.toolGroup.${group}`)}>
              <Rows>
                {inGroup.map(({ name, icon, label, open }) => (
                  <Row key={name} icon={icon} title={t(label)} onPress={open} />
                ))}
              </Rows>
            </Section>
          )
        );
      })}
    </Screen>
  );
}
