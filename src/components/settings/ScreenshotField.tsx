import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { useFormatters } from '../../hooks/useFormatters';
import type { LocalFile } from '../../services/deviceFiles';
import { useServices } from '../../services/services';
import { MAX_FILE_SIZE_BYTES } from '../../utils/fileTypes';
import { FieldMessage, IconButton, IconTile, ListGroup, ListRow } from '../ui';

const THUMBNAIL_STYLE = { width: 40, height: 40, borderRadius: 12 };

interface ScreenshotFieldProps {
  value: LocalFile | null;
  onChange: (file: LocalFile | null) => void;
}

export function ScreenshotField({ value, onChange }: ScreenshotFieldProps): ReactElement {
  const { t } = useTranslation('settings');
  const { filePicker } = useServices();
  const { formatFileSize } = useFormatters();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pickScreenshot(): Promise<void> {
    setErrorMessage(null);
    const result = await filePicker.pickFile('photoLibrary');
    if (result.type !== 'picked') return;
    if (result.file.sizeBytes > MAX_FILE_SIZE_BYTES) {
      setErrorMessage(
        t('report.screenshotTooLarge', {
          size: formatFileSize(result.file.sizeBytes),
          limit: formatFileSize(MAX_FILE_SIZE_BYTES),
        }),
      );
    } else {
      onChange(result.file);
    }
  }

  return (
    <View className="gap-2">
      <ListGroup>
        {value === null ? (
          <ListRow
            hasChevron
            leading={<IconTile icon="image-outline" />}
            title={t('report.addScreenshot')}
            subtitle={t('report.optional')}
            onPress={() =>
              pickScreenshot().catch((error: unknown) => setErrorMessage(getErrorMessage(error)))
            }
          />
        ) : (
          <ListRow
            leading={
              <Image
                source={{ uri: value.uri }}
                accessibilityLabel={value.name}
                style={THUMBNAIL_STYLE}
              />
            }
            title={value.name}
            subtitle={formatFileSize(value.sizeBytes)}
            trailing={
              <IconButton
                icon="close"
                tone="muted"
                accessibilityLabel={t('report.removeScreenshot')}
                onPress={() => onChange(null)}
                className="-my-1 -mr-2"
              />
            }
          />
        )}
      </ListGroup>
      {errorMessage !== null && <FieldMessage message={errorMessage} />}
    </View>
  );
}
