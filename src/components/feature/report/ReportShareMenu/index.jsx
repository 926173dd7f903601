import useDisclosure from '../../../../hooks/useDisclosure';
import useReportShareItems from '../../../../hooks/useReportShareItems';
import IconButton from '../../../common/IconButton';
import MenuSheet from '../../../common/MenuSheet';

/** The header's share button and its menu. */
export default function ReportShareMenu({dayId}) {
  const items = useReportShareItems(dayId);
  const menu = useDisclosure();
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label="Share"
        onPress={menu.open}
      />
      <MenuSheet
        isVisible={menu.isVisible}
        title="Share the report"
        items={items}
        onClose={menu.close}
      />
    </>
  );
}
