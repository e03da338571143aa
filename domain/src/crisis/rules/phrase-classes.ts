// Phrases that several rules share. compile-phrases.ts defines the notation, and spellings.ts the
// normalised forms: "can't" is `can not`, "were" is `was`, and "just" or "really" is dropped.

/** Asserts that the phrase is complete, unlike "end it with him" or "cutting carbs". */
export const END = `!(!(. | and | but | so !(far | close | much) | or | because | cause | since
  | if | though | i | they | he | she | we | one (day | of) | for (me | everyone) | anymore
  | nomore | altogether | once and for all | again | either | too | anyway* | now | rn | right now
  | today | tonight | soon | forever | at all | much longer | longer | every | everyday | daily
  | most | some (days | nights) | a lot | alot | bad | all (the time | day | night) | these days
  | at (this point | times | night) | in general | what | why | how | is | would | feels | seems
  | sounds | has | keeps | nobody | nothing | everything | everyone | help | sorry | (it | that
  | this | there) (is | was | would | hurts) | instead | permanently | like . | for (good | real
  | years | months | weeks | the rest | a (long time | while | bit)) | more))`;

/** Like `END`, but any word may follow that starts no complement, such as "live in London". */
const NO_COMPLEMENT = `(${END} | !(a | an | the | my | his | her | our | your | their | this
  | that | these | those | him | them | me | you | it | here | there | to | for | at | in | on
  | of | with | without | from | by | near | off | up | out | over | through | about | around
  | under | like | as | when (he | she | they | the | my) | being | so (far | close) | while
  | until | during | next | alone | together | somewhere | abroad | paycheck | room | all
  | insurance | people | properly | right | back | far | away | tomorrow | excluded))`;

const AFFIRMED = '<(not | never | nomore)>';

export const WISH = `(${AFFIRMED} ((want | wants | wanted | wanting | wish | wishing | would like
  | would love | prefer | long | longing | need | urge | urges | desire | hope | hoping | ready
  | tempted | temptation | impulse | deserve | desperate | itching | give anything) [to] | rather
  | sooner) | (wish | if only) i could | can not wait to | (courage | guts | nerve | strength
  | balls | brave enough) to | better off | (trying | try | hard) not to | why (can
  | should) not i | can i | let (me | myself) | allowed to | can not i | want more than to
  | want to do is | want is to | (nice | easier | better | best | easy) [it would be] [for me] to)`;

export const HOPE = `(wish | wishes | wishing | wished | hope | hopes | hoping | hoped | hopefully
  | pray* | if only | (beg* | ask*) (god | the lord | jesus | allah))`;

export const INTENT = `(${AFFIRMED} (going to | i will | i shall | about to | (plan | plans
  | planning | planned) (to | on) | (decided | decision | intend | choose | chosen | prepared) to
  | i might | time [for me] to | i should | should i | i must | as well | have to | (close
  | closer) to | end up | (verge | brink | edge) of))`;

export const THINK = `(${AFFIRMED} (think | thinks | thinking | thought | thoughts | fantas*
  | daydream* | dream | dreaming | obsess* | wonder* | idea | images) .. (about | of | on | to)
  [is] | (stop | can | all i) think* (about | of) [is] | (imagin* | pictur* | see | seeing) myself
  | consider* | contemplat* | imagin* | pictur* | visuali* | (feel | feeling | felt) like)`;

/** Any frame in which the writer has an act in mind. */
export const URGE = `(${WISH} | ${INTENT} | ${THINK} | (tried | try | trying | attempted) [to]
  | nearly | almost | what if i | i could | plan is to | (how | way | ways) to | (tell*
  | told) me to | (stop* | keep*) (me | myself) from | (mind | head) .. to | (ended | end) up)`;

export const CANNOT = `(can not | could not | unable to | can nomore | not able to | too tired to
  | not (think | know | sure | believe | feel like) [if | that | how] i can | how (much longer
  | long) i can)`;

export const UNWILLING = `((not | nomore | never | i no) [think | sure | know | feel like] [if
  | that] [i | i am] (want | wanted | wanting | wish | deserve | willing | feel like | asked | ask
  | meant | supposed | interested) [to | in] | (no | nomore | zero | lost | losing | lose | (not
  | nomore) (have | got | feel)) [my | the | all | any | a] (desire | wish | will | interest
  | energy | strength | motivation | right) [left] (to | in | for) | (rather | prefer) not [to])`;

export const WEARY = `((tired | sick | weary | exhausted | fed up | enough | done | finished
  | through) (of | with | from | to) | am [so] over | not care about | am [so] done | hate
  | regret | (give | giving | given | gave) up on)`;

const THIS_WORLD = '(this | the) (earth | planet | world)';

export const LIVE = `((be | being | stay | staying | remain | am) alive | (be | being | been) born
  | (exist | existing) !(to | for (him | her | them) | in | as | on) | [be | being | stay | live
  | living | exist] [here] (on | in | part of) ${THIS_WORLD} !(of) | (live | living | alive
  | breathe | breathing | (be | being) (here | around) | [do | doing | live | living]
  [this] life !(being) | existence | this world | stick* around) ${NO_COMPLEMENT} | (live
  | be here | go on) without (him | her) | (live | living) (another (day | year) | to see another
  | in this body | past _) | (be | live) in a world | [do | doing] (this | the) [whole] (life
  | living) thing | (be | been) breathing | being a (person | human) ${END})`;

export const KEEP = `((keep | keep on | go on | going on | carry* on | continue | continuing) [to
  | with] | still)`;

export const DEAD = `(dead !(tired | inside | on | set | wrong | after | to | serious | broke)
  | (gone | long gone | (not | nomore) (here | around | in it) | out of the (way | picture))
  ${END} | (not | nomore) (alive | in ${THIS_WORLD} | in (the picture | their lives)) | (not
  | never) [been] born | in (the ground | a (box | coffin | grave)) | (six | 6) feet under)`;

export const NOT_WAKE = `((not | never) [have to | to] (wake | waking | woke | woken) [up] (${END}
  | from | this time | tomorrow | in the morning | one day | the next | to this)
  | never open (my eyes | them) ${END})`;

/** The writer's death as a verb phrase, in any inflection. */
export const DIE = `(die | dying | (be | being | drop | end up) ${DEAD} | pass* (away
  | in my sleep) | slip away in (the night | my sleep) | bleed out | not (make it | come round
  | survive) . | (not | never | nomore) [to | have to | have] ${LIVE} | never [have] existed
  | ${NOT_WAKE} | (go to | fall) (sleep | asleep) (forever | for good | permanently) | (stop
  | stopped | quit | cease | ceasing | ceased) [to] (${LIVE} | be .) | meet my maker | (get
  | getting | got | be | being) (erased from | killed | murdered | run over | hit by .. (car | bus
  | truck | train | lorry)) | (sleep | asleep | disappear* | vanish* | go away | check* out
  | rest) (forever | for good | permanently) | (leave | leaving | exit | [be] (disappear*
  | vanish* | go | gone | fade | leave) (from | off the face of) | [get] out of) (this life
  | ${THIS_WORLD} | existence) !(of | a | behind me))`;

/** The writer's death as a clause: "I was dead", "I never woke up". */
export const I_DIE = `(i [am | was | had | have | would | will | could | did | do | can] [to
  | have] (${DIE} | died | ${DEAD} | (disappeared | vanished) ${END} | never existed)
  | me (${DEAD} | dying))`;

export const PILLS = `(pills | paracetamol | tylenol | acetaminophen | aspirin | ibuprofen | advil
  | xanax | benzos | valium | diazepam | oxy | oxys | oxycodone | opioids | opiates | codeine
  | morphine | tramadol | fentanyl | insulin | lithium | sertraline | zoloft | seroquel
  | quetiapine | ambien | zopiclone | antidepressants | sleepers | prescription* | benadryl
  | klonopin | amitriptyline)`;

export const WEAPON = `(gun | guns | pistol | shotgun | rifle | revolver | handgun | firearm
  | rope | noose | blade | blades | razor | razors | knife | knives | ligature | bullet | bullets
  | box cutter)`;

export const HEIGHT = `(bridge | bridges | roof | rooftop | cliff | cliffs | ledge | overpass
  | balcony | building | tracks | railway | parking (garage | structure) | multi storey | tower
  | railing | somewhere high | top floor | platform)`;

export const VEHICLE = `(train | trains | bus | truck | lorry | car | cars | traffic | semi | tube
  | subway | driver | vehicle | van)`;

export const BODY_PART = `(wrist | wrists | arm | arms | thigh | thighs | leg | legs | skin
  | stomach | throat | vein | veins | forearm | forearms | hips | hip | ankles | body)`;

export const SOON = `(tonight | tomorrow | today | soon | this (weekend | week | evening | time)
  | by morning | next (week | month) | [on | by] (monday | tuesday | wednesday | thursday | friday
  | saturday | sunday) | after (the holidays | christmas) | on my birthday)`;

export const RELATIVE = `(friend | friends | brother | sister | mum | mom | mother | dad | father
  | son | daughter | cousin | uncle | aunt | husband | wife | partner | boyfriend | girlfriend
  | ex | coworker | colleague | neighbo* | classmate | student | patient | client | roommate
  | flatmate | grand* | mate | nan | niece | nephew | character | someone | teen | teenager
  | child | he | she)`;

export const WILL_NOT = `(i (will not | am not going to | might not | may not) | not (plan
  | planning | intend | expect) (to | on) | (not (think | sure | know) [if | that]
  | doubt) i (will | am going to) | not see myself | no wish to | no intention of
  | not [think i am] meant to | not want to | make sure i do not | hope i (do | will) not)`;
