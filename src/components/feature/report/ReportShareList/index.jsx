import useReportShareItems from '../../../../hooks/useReportShareItems';
import Card from '../../../common/Card';
import ListRow from '../../../common/ListRow';
import Section from '../../../common/Section';

/** The share menu's items as a card, for the split view. */
export default function ReportShareList({dayId}) {
  const items = useReportShareItems(dayId);
  return (
    <Section title="Share">
      <Card>
        {items.map(item => (
          <ListRow key={item.title} {...item} />
        ))}
      </Card>
    </Section>
  );
}
