import {FlashList} from '@shopify/flash-list';
import {useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import {formatNumber, joinDetails} from '../../../../domain/formats';
import Button from '../../../common/Button';
import CardRow from '../../../common/CardRow';
import Text from '../../../common/Text';
import styles from './style';

const NO_SCROLL_ANCHORING = {disabled: true};
const HEADING_INDEX = -1;

function listRows(sections) {
  return sections
    .filter(section => section.values.length > 0)
    .flatMap(section =>
      [HEADING_INDEX, ...section.values.keys()].map(index => ({
        section,
        index,
      })),
    );
}

const getRowKey = ({section, index}) => `${section.title} ${index}`;
const getRowType = ({section, index}) =>
  index === HEADING_INDEX ? 'heading' : section.title;

function renderRow({item: {section, index}}) {
  const {title, values, action, renderValue} = section;
  return (
    <View style={styles.column}>
      {index === HEADING_INDEX ? (
        <View style={styles.heading}>
          <Text
            role="heading"
            variant="overline"
            color="textSecondary"
            style={styles.title}>
            {joinDetails(title, formatNumber(values.length))}
          </Text>
          {action && (
            <Button variant="link" style={styles.action} {...action} />
          )}
        </View>
      ) : (
        <CardRow index={index} rowCount={values.length}>
          {renderValue(values[index])}
        </CardRow>
      )}
    </View>
  );
}

/**
 * A virtualized list with one card for each non-empty section, which is
 * `{title, values, renderValue, action}`; `action` is Button props.
 * `ref` has `scrollToSection(title)`.
 */
export default function CardList({ref, header, sections}) {
  const listRef = useRef(null);
  const rows = listRows(sections);

  useImperativeHandle(ref, () => ({
    scrollToSection: title =>
      listRef.current.scrollToIndex({
        index: rows.findIndex(({section}) => section.title === title),
        animated: true,
      }),
  }));

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      ListHeaderComponent={<View style={styles.column}>{header}</View>}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
    />
  );
}
