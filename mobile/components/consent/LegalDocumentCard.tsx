import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LegalDocument } from './legal-documents';

interface LegalDocumentCardProps {
  document: LegalDocument;
  children?: ReactNode;
}

export function LegalDocumentCard({ document, children }: LegalDocumentCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = isExpanded ? 'Hide the full text' : 'Read the full text';
  return (
    <Card isPadded={false} className="px-4 pb-1.5 pt-4">
      <View className="flex-row items-center gap-3 pb-3">
        <IconTile icon={document.icon} tone={document.tone} />
        <Text variant="heading" headingLevel={2} className="flex-1">
          {document.title}
        </Text>
      </View>
      <Text>{document.summary}</Text>
      <Touchable
        label={`${toggleLabel}: ${document.title}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-1 rounded-md">
        <Text variant="label" weight="bold" tone="primary" className="shrink">
          {toggleLabel}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} tone="primary" />
      </Touchable>
      {isExpanded &&
        document.sections.map(({ heading, text }) => (
          <View key={heading} className="gap-0.5 pb-4">
            <Text weight="bold" headingLevel={3}>
              {heading}
            </Text>
            <Text tone="muted">{text}</Text>
          </View>
        ))}
      {children ? <View className="border-t border-border pt-1.5">{children}</View> : null}
    </Card>
  );
}
