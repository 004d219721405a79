import {Anchor, Box, Group, Text, ThemeIcon} from '@mantine/core';
import type {Icon} from '@tabler/icons-react';
import {Link} from 'react-router';
import {StoredImage} from '../StoredImage';

const THUMBNAIL_SIZE = 44;

interface RecordLinkProps {
  to: string;
  title: string;
  detail: string;
  photoId?: string | null;
  /** Shown when there is no photo. */
  icon: Icon;
}

/** The first cell of a list's row: the record's picture, linked name and one line about it. */
export function RecordLink({to, title, detail, photoId, icon: FallbackIcon}: RecordLinkProps) {
  return (
    <Group gap="sm" wrap="nowrap">
      {photoId ? (
        <StoredImage fileId={photoId} w={THUMBNAIL_SIZE} h={THUMBNAIL_SIZE} />
      ) : (
        <ThemeIcon variant="light" size={THUMBNAIL_SIZE}>
          <FallbackIcon aria-hidden size={22} stroke={1.6} />
        </ThemeIcon>
      )}
      <Box miw={0}>
        <Anchor component={Link} to={to} size="sm" fw={700} lineClamp={2} underline="never">
          {title}
        </Anchor>
        <Text size="xs" c="dimmed" lineClamp={2}>
          {detail}
        </Text>
      </Box>
    </Group>
  );
}
