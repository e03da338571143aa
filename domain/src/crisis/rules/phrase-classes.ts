// Phrases that several rules share. compile-phrases.ts defines the notation, and spellings.ts the
// normalised forms: "can't" is `can not`, "were" is `was`, and "just" or "really" is dropped.

export const WISH = `(want to | wants to | wanted to | wanting to | wish to | (want
  | left) to do (is | but) | allowed to | wish i could | give anything to | can not wait to
  | would like to | would love to | would rather | would sooner | would prefer to | long to
  | longing to | need to | urge to | urges to | desire to | hope to | hoping to | ready to
  | trying not to | tempted to | deserve to | desperate to)`;

export const HOPE = `(wish | wishing | wished | hope | hoping | hoped | pray | praying | prayed
  | prays | if only | beg | begging | beg* (god | the lord) | ask* (god | the lord))`;

export const INTENT = `(going to | i will | about to | ready to | plan to | planning to
  | planning on | planned to | decided to | intend to | time to | i might | i should
  | might as well | may as well | have to | close to | fixing to | courage to | guts to | nerve to
  | strength to | balls to | verge of | end up | closer to)`;

export const THINK = `((think | thinks | thinking | thought | thoughts | fantasi* | daydream*
  | dream* | obsess* | wonder*) [a lot | more | constantly | again | daily | often] (about | of
  | over) | consider* | contemplat* | imagin* | pictur* | visuali* | feel like | feeling like
  | felt like)`;

export const URGE = `(${WISH} | ${INTENT} | ${THINK} | tried to | nearly | almost | what if i
  | easy it would be to | i could)`;

export const CANNOT = `(can not | could not | unable to | can nomore | not able to | can barely
  | do not (think | know if | know that | believe) i can | not sure [if | that] i can
  | how much (longer | more) [of this] i can | how long i can)`;

export const UNWILLING = `(not want to | not wanting to | not want | nomore want to | no (desire
  | wish | will | reason) to | not (wish | deserve) to | not feel like | never (asked | wanted) to
  | did not ask to)`;

export const WEARY = `((tired | sick | weary | exhausted | fed up | had enough | done | finished
  | over | through) (of | with | from) | hate)`;

/** Words that start an object or a complement. */
const COMPLEMENT = `(a | an | the | my | his | her | our | your | their | this | that | these
  | those | him | them | me | you | it | here | there | to | for | at | in | on | of | with
  | without | from | by | near | off | up | out | over | through | about | around | under | like
  | as | when | while | until | during | next | alone | together | somewhere | abroad | early
  | late | paycheck | room | insurance | is | was | has | all | far | so far | people | much
  | properly | right | back)`;

/** Ends a phrase where a complement would change its meaning, as in "be here for the meeting". */
export const END = `(!(${COMPLEMENT} | excluded) | at all | for good | for real | a lot
  | right now | it is | that is | there is | this is | like this | much longer | the (most | more)
  | in (general | peace | my sleep) | at this point | in the morning | for a bit | for (years
  | months | weeks | days | a (long time | while) | so long | as long | the (past | last))
  | over this | with (all | every) | on (a daily | this (earth | planet)) | in this (world | body
  | life) | these days)`;

export const DEAD = `(dead | gone | not here | not around | not alive | nomore (here | around
  | alive) | long gone | out of the way | not born | in the ground | (six | 6) feet under
  | out of the picture | never born)`;

export const EXIST = `(exist | existing | be alive | being alive | stay alive | staying alive
  | been born | be born | being born | do life | (be | being | stay | live | living | exist
  | remain) [here] (on | in) (this | the) (earth | planet | world))`;

export const LIVE = `(${EXIST} | (be | live) in (a | this) world | (live | living | life | breathe
  | breathing | be here | being here | be around | this life | this world | my life
  | existence) ${END})`;

/** Any way to say that the writer is dead, in any inflection. */
export const OWN_END = `((die | dying | be dead | being dead | i (was | am | would be) dead
  | i [had | have] died | (not | nomore | never) [to] (be | being) (here | around | alive) | (be
  | being | i was) gone | i (was | am) (not | nomore) (here | around | alive) | <(can
  | could)> (not | never | nomore) [to] (exist | existed | existing | live | living) | (stop
  | stopped | quit | cease) (existing | living | breathing | being alive | to exist | to be)
  | [i did] (not | never) [have to | to] (wake | waking | woke) up | (get | getting | got
  | be) (hit | run over | killed) by .. (car | bus | truck | train | lorry) | meet my maker
  | bleed out | (remove | removing | erase) myself | (take | taking) myself out [of the (picture
  | equation)]) ${END})`;

export const OTHERS = `(everyone | they | people | world | family | kids | children | wife
  | husband | partner | parents | mum | mom | dad | friends | he | she | you | daughter | son
  | baby | boys | girls | girlfriend | boyfriend | lives | them | all)`;

export const ANYONE = '(anyone | nobody | who | people | they | everyone)';

export const PILLS = `(pills | paracetamol | tylenol | acetaminophen | aspirin | ibuprofen | advil
  | xanax | benzos | valium | diazepam | oxy* | opioids | opiates | codeine | morphine | tramadol
  | fentanyl | insulin | lithium | sertraline | zoloft | seroquel | quetiapine | ambien
  | zopiclone | antidepressants | sleepers | prescription* | benadryl | klonopin | amitriptyline)`;

export const WEAPON = `(gun | guns | pistol | shotgun | rifle | revolver | handgun | firearm
  | rope | ropes | noose | nooses | blade | blades | razor | razors | knife | ligature | bullet
  | bullets | barrel | box cutter)`;

export const HEIGHT = `(bridge | roof | rooftop | cliff | cliffs | ledge | overpass | balcony
  | building | tracks | railway | parking (garage | structure) | car park | multi storey | tower
  | railing | somewhere high | window sill | windowsill | top floor)`;

export const VEHICLE = `(train | trains | bus | truck | lorry | car | cars | traffic | semi | tube
  | subway | driver | vehicle | van)`;

export const BODY_PART = `(wrist | wrists | arm | arms | thigh | thighs | leg | legs | skin
  | stomach | throat | vein | veins | forearm | forearms | hips | hip | ankles | fingers | body
  | chest)`;

export const NUMBER = `(1* | 3* | 4* | 5* | 6* | 7* | 8* | 9* | 2* | ten | twelve | fifteen
  | twenty | thirty | forty | fifty | sixty | hundred | dozens)`;

export const SOON = `(tonight | tomorrow | today | soon | this (weekend | week | evening | time)
  | by (morning | then | the time) | next (week | month | year) | monday | tuesday | wednesday
  | thursday | friday | saturday | sunday | after (the | my | christmas))`;

export const RELATIVE = `(friend | brother | sister | mum | mom | mother | dad | father | son
  | daughter | cousin | uncle | aunt | husband | wife | partner | ex | coworker | colleague
  | neighbo* | classmate | student | patient | client | roommate | grand* | mate | nan | niece
  | nephew | character | someone)`;
