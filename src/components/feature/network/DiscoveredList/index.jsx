import Card from '../../../common/Card';
import ListRow from '../../../common/ListRow';
import Section from '../../../common/Section';
import Spinner from '../../../common/Spinner';

/** The results of a network scan. `rows` is a list of ListRow props, each with a unique `id`. */
export default function DiscoveredList({rows, hasTimedOut}) {
  return (
    <Section title="On this network">
      <Card>
        {rows.map(({id, ...rowProps}) => (
          <ListRow key={id} {...rowProps} />
        ))}
        {rows.length === 0 &&
          (hasTimedOut ? (
            <ListRow
              icon="wifi-alert"
              title="Nothing found"
              subtitle="Check that you are on the same Wi-Fi, or type the address."
            />
          ) : (
            <ListRow
              icon="wifi"
              title="Searching…"
              trailing={<Spinner label="Searching" />}
            />
          ))}
      </Card>
    </Section>
  );
}
