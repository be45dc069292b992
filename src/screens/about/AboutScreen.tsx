import { useNavigation } from '@react-navigation/native';
import { nativeApplicationVersion } from 'expo-application';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormGroup } from '@/components/forms/FormGroup';
import { FormRow } from '@/components/forms/FormRow';
import { AppIcon } from '@/components/icons/AppIcon';
import { Icon } from '@/components/icons/Icon';
import { ReadingPage } from '@/components/surfaces/ReadingPage';
import { SkyGradient } from '@/components/surfaces/SkyGradient';
import { AppText } from '@/components/text/AppText';
import { TextSection } from '@/components/text/TextSection';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/layout';

import { ScoreGuide } from './ScoreGuide';

const LEGAL_ROWS = [
  { document: 'privacy', label: 'Privacy Policy', icon: 'shield-lock-outline' },
  { document: 'terms', label: 'Terms of Use', icon: 'file-document-outline' },
] as const;

export function AboutScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <ReadingPage title="About">
      <View className="flex-row items-center gap-4 overflow-hidden rounded-2xl p-5">
        <SkyGradient />
        <AppIcon size={68} />
        <View className="flex-1">
          <AppText variant="title" color="on-sky" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            Sidelight
          </AppText>
          <AppText variant="subtitle" color="on-sky">
            New York’s daily shot list
          </AppText>
        </View>
      </View>
      <TextSection
        heading="Where the events come from"
        paragraphs={[
          'Events come from NYC Permitted Event Information, and streets and parks from other data sets on NYC Open Data. Sidelight is not affiliated with the City of New York.',
          'Only permitted events appear. Most protests have no permit, and film permits are published about three months late, so you will see few of either.',
        ]}
        links={[{ label: 'NYC Open Data', url: 'https://opendata.cityofnewyork.us/' }]}
      />
      <ScoreGuide />
      <TextSection
        heading="How the light is worked out"
        paragraphs={[
          'Golden hour is when the sun is between the horizon and 6° up. All times are New York’s. Sidelight knows where the sun is, but not the weather or the height of the buildings.',
        ]}
      />
      <TextSection
        heading="Privacy"
        paragraphs={[
          'There is no account and no analytics. Your location, plan and notes stay on your phone.',
        ]}
      >
        <View className="pt-1">
          <FormGroup
            footer={nativeApplicationVersion ? `Version ${nativeApplicationVersion}` : undefined}
          >
            {LEGAL_ROWS.map(({ document, ...rowProps }) => (
              <FormRow
                key={document}
                {...rowProps}
                onPress={() => navigation.navigate('Legal', { document })}
              >
                <Icon name="chevron-right" size={20} color="secondary" />
              </FormRow>
            ))}
          </FormGroup>
        </View>
      </TextSection>
    </ReadingPage>
  );
}
