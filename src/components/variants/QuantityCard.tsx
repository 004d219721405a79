import {formatQuantity} from '@seamlane/contract';
import type {VariantName} from '@seamlane/contract/stock';
import {sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/themeContext';
import {Card} from '../Card';
import {Text} from '../Text';
import {MIN_WIDE_QTY, VariantGrid} from './VariantGrid';

type CountedVariant = VariantName & {qty: number};

const sumQuantities = (variants: CountedVariant[]) => sumBy(variants, variant => variant.qty);

function QuantityTile({qty}: {qty: number}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.tile, {backgroundColor: colors.raised}]}>
      <Text
        variant={qty === 0 ? 'small' : 'name'}
        tone={qty === 0 ? 'neutral' : 'text'}
        align="center">
        {formatQuantity(qty)}
      </Text>
    </View>
  );
}

interface QuantityCardProps<Variant> {
  variants: Variant[];
  /** Returns the content beneath a variant's quantity. */
  renderNote?: (variant: Variant) => ReactNode;
}

/** The read-only quantities of an order or a stock item, by colour and size. */
export function QuantityCard<Variant extends CountedVariant>({
  variants,
  renderNote,
}: QuantityCardProps<Variant>) {
  return (
    <Card>
      <VariantGrid
        variants={variants}
        hasWideCells={sumQuantities(variants) >= MIN_WIDE_QTY}
        renderCell={variant => (
          <>
            <QuantityTile qty={variant.qty} />
            {renderNote?.(variant)}
          </>
        )}
        renderTotal={group => formatQuantity(sumQuantities(group))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {minHeight: 38, borderRadius: 10, justifyContent: 'center'},
});
