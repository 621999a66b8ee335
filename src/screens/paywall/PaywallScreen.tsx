import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { PLAN_LIMITS } from '../../billing/planLimits';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { HeaderButton, HeaderCapsule } from '../../components/HeaderButton';
import { Column, Fill, Row } from '../../components/layout';
import { useToast } from '../../components/overlay/Toast';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { useBottomOffset } from '../../components/useBottomOffset';
import { useServices } from '../../context/RuntimeContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { usePlanSummary } from '../../hooks/usePlanSummary';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import type { BillingPeriod, Offer } from '../../platform/billingService';
import { layout } from '../../theme/tokens';
import { OfferList, OfferSkeleton } from './OfferList';
import { PlanComparison } from './PlanComparison';
import { usePurchaseFlow } from './usePurchaseFlow';

/** In a shorter window the comparison would push the offers out of view, so it follows them. */
const MIN_HEIGHT_FOR_COMPARISON_FIRST = 840;

const ButtonBar = styled(Row)`
  position: absolute;
  top: 4px;
  right: ${layout.screenMargin}px;
  left: ${layout.screenMargin}px;
  z-index: 1;
  justify-content: space-between;
  pointer-events: box-none;
`;

const Section = styled(Column)`
  padding: 0px ${layout.screenMargin}px;
`;

const Heading = styled(Section)`
  align-items: center;
  padding-top: 36px;
  padding-bottom: 12px;
`;

const Note = styled(AppText)`
  padding: 2px ${layout.screenMargin}px 12px;
`;

const Footer = styled(Section)`
  padding-top: 10px;
`;

/** The negative margins keep the links' touch targets from adding to the footer's height. */
const Links = styled(Row)`
  justify-content: center;
  margin: -10px 0px -16px;
`;

const LinkTarget = styled(Touchable)`
  align-items: center;
  justify-content: center;
  min-width: ${layout.minTargetSize}px;
  min-height: ${layout.minTargetSize}px;
`;

const LinkText = styled(AppText)`
  text-decoration-line: underline;
`;

function Link({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <LinkTarget role="link" onPress={onPress}>
      <LinkText variant="footnote" color="textSubtle" maxFontSizeMultiplier={1.4}>
        {label}
      </LinkText>
    </LinkTarget>
  );
}

function Comparison({ topMargin = 0 }: { topMargin?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column style={{ marginTop: topMargin }}>
      <PlanComparison />
      <Note variant="footnote" color="textSubtle" align="center">
        {t('paywall.comparison.note')}
      </Note>
    </Column>
  );
}

function OfferTerms({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { period, price, currencyCode, trialDayCount } = offer;
  return (
    <AppText variant="footnote" color="textSubtle" align="center" maxFontSizeMultiplier={1.4}>
      {t(`paywall.${trialDayCount > 0 ? 'trialTerms' : 'paidTerms'}.${period}`, {
        dayCount: trialDayCount,
        price: formatPrice(price, currencyCode),
      })}
    </AppText>
  );
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { buildConfig, haptics } = useServices();
  const showToast = useToast();
  const openUrl = useOpenUrl();
  const bottomOffset = useBottomOffset();
  const { height, fontScale } = useWindowDimensions();
  const isComparisonFirst = height / fontScale >= MIN_HEIGHT_FOR_COMPARISON_FIRST;
  const currentPlan = usePlanSummary();
  const [period, setPeriod] = useState<BillingPeriod>('yearly');
  const flow = usePurchaseFlow(result => {
    haptics.playEffect('notificationSuccess');
    showToast({ message: t(`paywall.${result}`) });
    // The user may have left while the request was running.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const { offers, runningAction } = flow;
  const { termsUrl } = buildConfig;
  const offer = offers?.find(candidate => candidate.period === period) ?? offers?.[0];
  const canPurchase = currentPlan === null || runningAction === 'purchase';
  const areOffersUnavailable = canPurchase && offers?.length === 0;
  const problem = flow.problem ?? (areOffersUnavailable ? 'unavailable' : null);

  return (
    <Screen isModal>
      <ButtonBar>
        <HeaderCapsule>
          <HeaderButton
            icon="close"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        </HeaderCapsule>
        <HeaderCapsule>
          <HeaderButton
            label={t('paywall.restore')}
            isDisabled={runningAction !== null}
            onPress={flow.restorePurchase}
          />
        </HeaderCapsule>
      </ButtonBar>
      <Fill>
        <ScrollView>
          <Heading $gap={6}>
            <AppLogo size={60} />
            <AppText role="heading" variant="largeTitle" align="center">
              {t('paywall.title')}
            </AppText>
            <AppText variant="callout" color="textSubtle" align="center">
              {t(`paywall.subtitle.${route.params.feature ?? 'default'}`, {
                folderCount: PLAN_LIMITS.free.maxFolderCount,
              })}
            </AppText>
          </Heading>
          {isComparisonFirst && <Comparison />}
          <Section>
            {canPurchase && offers === null && <OfferSkeleton />}
            {canPurchase && offers && offer && (
              <OfferList
                offers={offers}
                selectedOffer={offer}
                onSelect={selectedOffer => setPeriod(selectedOffer.period)}
              />
            )}
            {!canPurchase && (
              <Banner
                icon="checkmark-circle"
                title={t('paywall.currentPlan')}
                message={`${currentPlan.description}\n${t('paywall.manageHint')}`}
              />
            )}
          </Section>
          {!isComparisonFirst && <Comparison topMargin={12} />}
        </ScrollView>
      </Fill>
      <Footer $gap={8} style={{ paddingBottom: bottomOffset }}>
        {problem && (
          <Banner
            tone={problem === 'nothingToRestore' ? 'info' : 'error'}
            title={t(`paywall.problem.${problem}`)}
            message={t('paywall.planUnchanged')}
          />
        )}
        {areOffersUnavailable && (
          <Button label={t('common.retry')} icon="refresh" onPress={flow.loadOffers} />
        )}
        {canPurchase && offer && (
          <>
            <Button
              label={t(offer.trialDayCount > 0 ? 'paywall.startTrial' : 'paywall.subscribe')}
              isLoading={runningAction === 'purchase'}
              isDisabled={runningAction === 'restore'}
              onPress={() => flow.purchasePlan(offer.period)}
            />
            <OfferTerms offer={offer} />
          </>
        )}
        <Links $gap={28}>
          {termsUrl !== null && (
            <Link label={t('paywall.terms')} onPress={() => openUrl(termsUrl)} />
          )}
          <Link
            label={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy', { isModal: true })}
          />
        </Links>
      </Footer>
    </Screen>
  );
}
