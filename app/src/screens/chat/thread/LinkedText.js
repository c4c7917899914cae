import { tokenize } from 'linkifyjs';
import { Linking, StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { useSnackbar } from '../../../components/useSnackbar';

const OPENABLE = /^(https?|mailto):/i;

function Link({ href, ...text }) {
  const snackbar = useSnackbar();
  function follow(event) {
    event.preventDefault();
    Linking.openURL(href).catch(() => snackbar('Nothing on this device can open that link', { tone: 'bad' }));
  }
  return <Text role="link" href={href} onPress={follow} style={styles.link} {...text} />;
}

/** A message's text, in which web and e-mail addresses open. Nothing else in it is interpreted. */
export function LinkedText({ text, colour, style }) {
  const look = { variant: 'message', colour };
  return (
    <Text style={style} {...look}>
      {tokenize(text).map((token, index) => {
        const href = token.isLink ? token.toHref('https') : '';
        if (!OPENABLE.test(href)) return token.toString();
        return (
          <Link key={index} href={href} {...look}>
            {token.toString()}
          </Link>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
