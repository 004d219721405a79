import {Anchor, Box, Center, Group, Text} from '@mantine/core';
import {IconHanger} from '@tabler/icons-react';
import {Link} from 'react-router';
import {StoredImage} from '../../components/StoredImage';

const PHOTO_SIZE = 48;

interface ItemLinkProps {
  item: {id: string; styleNumber: string};
  photoId?: string;
  detail: string;
}

export function ItemLink({item, photoId, detail}: ItemLinkProps) {
  return (
    <Group gap="sm" wrap="nowrap">
      {photoId ? (
        <StoredImage fileId={photoId} w={PHOTO_SIZE} h={PHOTO_SIZE} />
      ) : (
        <Center
          w={PHOTO_SIZE}
          h={PHOTO_SIZE}
          flex="none"
          bdrs="md"
          bg="var(--seamlane-raised)"
          c="dimmed">
          <IconHanger aria-hidden size={22} stroke={1.5} />
        </Center>
      )}
      <Box miw={0}>
        <Anchor component={Link} to={`/stock/${item.id}`} size="sm" fw={700}>
          {item.styleNumber}
        </Anchor>
        <Text size="xs" c="dimmed" lineClamp={2}>
          {detail}
        </Text>
      </Box>
    </Group>
  );
}
