import {Alert, Anchor, Button, Card, Grid, Group, SimpleGrid, Stack, Text} from '@mantine/core';
import {joinDetails} from '@seamlane/client';
import {useStockText} from '@seamlane/client/stock';
import {stockRoutes, type StockItem} from '@seamlane/contract/stock';
import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Link, useParams} from 'react-router';
import {useRouteQuery} from '../../api/hooks';
import {FilePreview} from '../../components/FilePreview';
import {Page, Section} from '../../components/Page';
import {QueryView} from '../../components/QueryView';
import {CheckModal} from './CheckModal';
import {ConfirmationDate} from './ConfirmationDate';
import {HistorySection} from './HistorySection';
import {HoldModal} from './HoldModal';
import {PriceSection, QuantitySection, RequestSection} from './ItemSections';

function FigureCard({label, children}: PropsWithChildren<{label: string}>) {
  return (
    <Card role="group" aria-label={label} padding="md">
      <Text size="xs" fw={800} tt="uppercase" c="dimmed" mb={4}>
        {label}
      </Text>
      {children}
    </Card>
  );
}

function ItemActions({item}: {item: StockItem}) {
  const {t} = useTranslation('stock');
  const [modal, setModal] = useState<'check' | 'hold' | null>(null);
  const closeModal = () => setModal(null);
  return (
    <>
      <Button variant="default" onClick={() => setModal('check')}>
        {t('askCheck')}
      </Button>
      <Button variant="default" onClick={() => setModal('hold')}>
        {t('askHold')}
      </Button>
      <Button component={Link} to={`/orders/new?stockItemId=${item.id}`}>
        {t('startOrder')}
      </Button>
      {modal === 'check' && (
        <CheckModal itemIds={[item.id]} variants={item.variants} onClose={closeModal} />
      )}
      {modal === 'hold' && <HoldModal item={item} onClose={closeModal} />}
    </>
  );
}

function ItemDetail({item}: {item: StockItem}) {
  const {t} = useTranslation(['stock', 'labels']);
  const {formatUnits} = useStockText();
  return (
    <Page
      title={joinDetails(item.styleNumber, item.name)}
      actions={!item.isArchived && <ItemActions item={item} />}
      description={
        <Group gap="xs">
          <Anchor component={Link} to={`/suppliers/${item.businessId}`} size="sm" fw={600}>
            {item.businessName}
          </Anchor>
          {item.category && t(`labels:category.${item.category}`)}
        </Group>
      }>
      {item.isArchived && <Alert color="neutral">{t('archivedNotice')}</Alert>}
      {item.shortfall > 0 && (
        <Alert color="danger">
          {t('shortfall', {amount: formatUnits(item.shortfall, item.unit)})}
        </Alert>
      )}
      <SimpleGrid cols={{base: 2, md: 4}}>
        {(['onHand', 'held', 'available'] as const).map(key => (
          <FigureCard key={key} label={t(key)}>
            <Text fz={22} fw={900} c={key === 'available' ? 'primary' : undefined}>
              {formatUnits(item[key], item.unit)}
            </Text>
          </FigureCard>
        ))}
        <FigureCard label={t('lastConfirmed')}>
          <ConfirmationDate item={item} />
        </FigureCard>
      </SimpleGrid>
      <Grid>
        <Grid.Col span={{base: 12, md: 8}}>
          <QuantitySection item={item} />
        </Grid.Col>
        <Grid.Col span={{base: 12, md: 4}}>
          <Stack>
            <PriceSection item={item} />
            {item.photos.length > 0 && (
              <Section title={t('photos')}>
                <Group gap="xs">
                  {item.photos.map(photo => (
                    <FilePreview key={photo.id} file={photo} />
                  ))}
                </Group>
              </Section>
            )}
          </Stack>
        </Grid.Col>
      </Grid>
      <RequestSection itemId={item.id} />
      <HistorySection item={item} />
    </Page>
  );
}

export function StockItemPage() {
  const {itemId = ''} = useParams();
  const itemQuery = useRouteQuery(stockRoutes.getOfficeStockItem, {params: {itemId}});
  return <QueryView query={itemQuery}>{item => <ItemDetail item={item} />}</QueryView>;
}
