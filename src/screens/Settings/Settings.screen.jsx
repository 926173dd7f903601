import Card from '../../components/common/Card';
import ChipGroup from '../../components/common/ChipGroup';
import LinkRow from '../../components/common/LinkRow';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import StackScreen from '../../components/common/StackScreen';
import SwitchRow from '../../components/common/SwitchRow';
import TextField from '../../components/common/TextField';
import CloudAccountRow from '../../components/feature/delivery/CloudAccountRow';
import MenuBarRow from '../../components/feature/settings/MenuBarRow';
import useSettings from '../../hooks/useSettings';
import ROUTES from '../../navigator/config/routeNames';

const PAPER_SIZE_OPTIONS = ['A4', 'Letter'].map(value => ({
  value,
  label: value,
}));

export default function SettingsScreen() {
  const {settings, saveSettings} = useSettings();
  const bindField = field => ({
    value: settings[field],
    onChangeText: text => saveSettings({[field]: text}),
  });

  return (
    <StackScreen title="Settings">
      <ScrollContent>
        <Section
          title="Sound mixer"
          footnote="Printed on every report, so that post can reach you.">
          <TextField
            label="Your name"
            autoCapitalize="words"
            autoComplete="name"
            {...bindField('mixerName')}
          />
          <TextField
            label="Phone"
            inputMode="tel"
            autoComplete="tel"
            {...bindField('mixerPhone')}
          />
          <TextField
            label="Mail"
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            {...bindField('mixerEmail')}
          />
        </Section>
        <Section>
          <ChipGroup
            label="Paper size"
            options={PAPER_SIZE_OPTIONS}
            value={settings.paperSize}
            onChange={paperSize => saveSettings({paperSize})}
          />
        </Section>
        <Section title="App">
          <Card>
            <CloudAccountRow />
            <MenuBarRow />
            <SwitchRow
              icon="brightness-6"
              title="Keep the screen awake"
              subtitle="While a project is open"
              value={settings.isKeepAwakeEnabled}
              onValueChange={isKeepAwakeEnabled =>
                saveSettings({isKeepAwakeEnabled})
              }
            />
            <LinkRow
              icon="information-outline"
              title="About"
              subtitle="Version and licences"
              route={ROUTES.About}
            />
          </Card>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
