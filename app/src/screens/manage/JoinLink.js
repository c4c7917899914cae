import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Hero } from '../../components/Hero';
import { layout } from '../../components/layout';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SwitchRow } from '../../components/Toggle';
import { useConfirm } from '../../components/useConfirm';
import { useCopy } from '../../components/useCopy';
import { useSnackbar } from '../../components/useSnackbar';
import { useChangeClub, useClubDetails, useRenewJoinCode } from '../../services/clubs';
import { canShareText, shareText } from '../../utils/shareText';
import { QrCode } from './QrCode';

function LinkToShare({ club: { name, joinCode, joinLink } }) {
  const copy = useCopy();
  const share = () => shareText(`Join ${name} on Hatstand with the code ${joinCode}, or at ${joinLink}`);
  return (
    <>
      <Card>
        <QrCode text={joinLink} label="QR code of the join link" />
        <Text selectable centre variant="label" colour="navy">
          {joinLink}
        </Text>
        <View style={layout.wrap}>
          {canShareText() && (
            <Button icon="share-variant" label="Share" onPress={share} style={styles.half} />
          )}
          <Button
            kind="secondary"
            icon="content-copy"
            label="Copy link"
            onPress={() => copy(joinLink, 'Link')}
            style={styles.half}
          />
        </View>
      </Card>
      <Banner
        icon="eye-outline"
        message="Anyone with the link or code can join as a member, and then sees when and where your sessions are, the announcements and the sessions' chat. The committee is told of each person who does."
      />
    </>
  );
}

function CodeControls({ isOn }) {
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const changeClub = useChangeClub();
  const renewal = useRenewJoinCode();

  async function renew() {
    const agreed = await confirm({
      title: 'Renew the join code?',
      message: 'The old code, link and QR code stop working at once. Everyone in the club stays in it.',
      confirmLabel: 'Renew',
    });
    if (!agreed) return;
    const { joinCode } = await renewal.mutateAsync();
    snackbar(`The new code is ${joinCode}`, { tone: 'good' });
  }

  return (
    <Card rows>
      <SwitchRow
        needsNetwork
        icon="key-outline"
        label="Joining by code"
        says={isOn ? 'On' : 'Off: by invitation only'}
        value={isOn}
        onChange={(joinByCode) => changeClub.mutateAsync({ joinByCode })}
      />
      <Row
        needsNetwork
        icon="autorenew"
        title="Renew the code"
        subtitle="If it has reached the wrong people"
        chevron={false}
        onPress={renew}
      />
    </Card>
  );
}

export function JoinLink({ navigation }) {
  const turnedOff = (
    <Card>
      <EmptyState
        compact
        icon="key-remove"
        title="Joining by code is off"
        message="The link and code do nothing until you turn them back on."
        action={{ label: 'Invite someone', onPress: () => navigation.navigate('Invite') }}
      />
    </Card>
  );

  return (
    <Loaded query={useClubDetails()}>
      {(club) => (
        <Screen hero={club.joinByCode && <Hero centre eyebrow="Join code" figure={club.joinCode} />}>
          {club.joinByCode ? <LinkToShare club={club} /> : turnedOff}
          <CodeControls isOn={club.joinByCode} />
        </Screen>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 140 },
});
