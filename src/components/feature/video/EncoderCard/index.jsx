import {View} from 'react-native';
import Badge from '../../../common/Badge';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import Section from '../../../common/Section';
import Text from '../../../common/Text';
import styles from './style';

/** The current stream of `encoder`, a `useEncoder` result. */
export default function EncoderCard({encoder, onEnterAddress}) {
  const {name = 'Video encoder', stream} = encoder;
  return (
    <Section title="Encoder">
      <Card isPadded style={styles.card}>
        <View>
          <View style={styles.titleRow}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Badge label="Muted" icon="volume-off" />
            <Badge label={stream.protocolName} />
          </View>
          <Text variant="monoSmall" color="textSecondary" numberOfLines={2}>
            {stream.label}
          </Text>
        </View>
        <View style={styles.actions}>
          <Button
            label="Edit address"
            isCompact
            style={styles.action}
            onPress={onEnterAddress}
          />
          <Button
            label="Disconnect"
            isCompact
            style={styles.action}
            onPress={encoder.disconnect}
          />
        </View>
      </Card>
    </Section>
  );
}
