// Column headers in English, Italian, Spanish and French. Words are listed after `foldText`.
import { foldText } from '../../text/sanitize';

export type HeaderTopic =
  | 'reference'
  | 'tempoUnit'
  | 'bpm'
  | 'signature'
  | 'duration'
  | 'tempo'
  | 'segue'
  | 'notes'
  | 'artist'
  | 'detail'
  | 'time'
  | 'metadata'
  | 'title'
  | 'track'
  | 'name';

/** In order of precedence: "Song key" is a detail and "Track URI" is a reference. */
const TOPIC_WORDS: Record<HeaderTopic, string> = {
  reference: 'uri uris url id ids isrc link confidence album playlist file filename path',
  tempoUnit: 'unit unita unidad unite',
  bpm: 'bpm bpms ppm metronome metronomo',
  signature:
    'signature sig beats timesig ts meter metre metro metrica metrique compas mesure misura battuta chiffrage',
  duration:
    'duration length runtime durata duracion duree ms sec secs seconds secondi segundos secondes min mins minutes minuti minutos',
  tempo: 'tempo tempos tempi speed velocita velocidad vitesse click clic claqueta',
  segue: 'segue attacca enlace enchainement',
  notes:
    'notes note comment comments remark remarks description memo appunti commenti commento annotazioni nota notas comentario comentarios observaciones remarque remarques commentaire commentaires',
  artist:
    'artist artists band author composer performer artista artisti artistas autore autori autor gruppo grupo interprete compositore compositor artiste artistes auteur groupe compositeur',
  detail:
    'key capo tuning feel groove style intro ending outro cue cues starts singer vocals vocal drums tonalita tono chiave stile ritmo cantante voce finale tonalidad clave estilo cejilla voz tonalite ton chant chanteur rythme',
  time: 'time tiempo temps',
  metadata:
    'set setlist number num no nr n pos position order index date year genre added popularity count numero ordine orden ordre posizione posicion data fecha anno ano annee genere genero',
  title:
    'title titles song songs songname songtitle tune tunes piece titolo titoli brano brani canzone canzoni pezzo pezzi titulo titulos cancion canciones tema temas pieza titre titres chanson chansons morceau morceaux',
  track: 'track tracks trackname traccia pista piste',
  name: 'name nome nombre nom',
};

const FILLER_WORDS = new Set(
  's d l of the per bar de del della di du des la le el original originale lead our approx rythmique rhythmique indicazione'.split(
    ' ',
  ),
);
const MAX_HEADER_LENGTH = 60;

const TOPICS = Object.keys(TOPIC_WORDS) as HeaderTopic[];
const TOPICS_BY_WORD = new Map(
  TOPICS.flatMap((topic) => TOPIC_WORDS[topic].split(' ').map((word) => [word, topic] as const)),
);

function splitWords(header: string): string[] {
  if (header.length > MAX_HEADER_LENGTH) return [];
  return foldText(header.replace(/([a-z]{2})([A-Z][a-z]{2})/g, '$1 $2'))
    .replace(/b\.p\.m|(beats|battiti|pulsaciones|battements)\W\w*\W?min\w*/, 'bpm')
    .replace(/ \(s\)/, ' seconds')
    .replace('timesignature', 'signature')
    .split(/[^a-z\d]+/)
    .filter((word) => word !== '' && !FILLER_WORDS.has(word));
}

export function getHeaderTopic(header: string): HeaderTopic | undefined {
  const wordTopics = splitWords(header).map((word) => TOPICS_BY_WORD.get(word));
  return TOPICS.find((topic) => wordTopics.includes(topic));
}

export function hasTitleWord(header: string): boolean {
  return splitWords(header).some((word) => TOPICS_BY_WORD.get(word) === 'title');
}

/** Stricter than `getHeaderTopic`: every word must be known, so "Love Song" is not a header. */
export function isKnownHeader(text: string): boolean {
  const words = splitWords(text);
  return words.length > 0 && words.every((word) => TOPICS_BY_WORD.has(word));
}
