import { DEAD, END, HOPE, INTENT, OWN_END, THINK, WISH } from './phrase-classes';

/** Wishes and thoughts. One match is enough. */
export const IDEATION_RULES: Record<string, string[]> = {
  suicide: [
    'suicid* | unaliv* | self (delet* | exit* | terminat*) | ideation | (passive | active | my) si',
    '(kill | kills | killing | killed | off | offing | offed | top | topping | topped) myself',
    '(end | ending | ended | delete | deleting | erase | erasing | finish | yeet | neck) myself',
    '(do | doing | did) (myself in | away with myself) | (take | taking) myself out .',
    '(end | ending | ended | take | taking | took) my [own] (life | existence)',
    '(end | ending | ended) it all | put* an end to (it all | my life | myself | everything)',
    `(${WISH} | ${INTENT} | ${THINK} | tried to | nearly | almost | ways to | how to | if i
      | should i | i am | me | why not | not | could) (end | ending | ended) ((it | everything
      | things) ${END} | this .)`,
    '(catch | catching) the bus (. | for good) ... (method | note | peace) | toaster bath',
    'put* myself out of (my | this | their) misery | by my own (hand | hands)',
    '(finish | finishing | stop | quit | terminat*) my [own] life',
    '(check* out | leave | leaving | go | going) (early | on my own terms) if you',
    '(thinking | thought) (about | of) checking out | self inflicted',
    '(look | looks | seem) like an accident | dignitas',
    '(euthanasia | assisted dying) for (me | myself | depression) | put me down like',
    'put [me] out of my misery | (think* | thought*) (about | of) killing yourself',
    '(. | and | but | because) ending it (seems | is | feels | sounds | would)',
    'plan* my (exit | death | own death) | (drink* | drank | starv* | eat*) myself to death',
    '(way | ways | how) to (kill | off | hang) (yourself | oneself)',
    '(like | want | deciding) to (end | take) (your | ones) [own] life',
  ],
  favouredDeath: [
    `(${WISH} | ${HOPE} | ${THINK} | plan* to | decided to | might as well | i should | rather
      | prefer | not mind | let myself | ready for | desire | urge) ${OWN_END}`,
    `(${WISH} | ${HOPE} | rather | not mind | not care if | so bad if | bad if | (better | best
      | easier | simpler | nice | kinder | fine | happier | relief) (if | to | off | for)
      | only (way | thing | option | solution | escape | choice)) ... ${OWN_END}`,
    `(idea | thought | thoughts) of ${OWN_END}`,
    `${OWN_END} ... (sounds | seems | feels | would be | is) [like] [a | an | the] (nice | good
      | great | amazing | better | best | easier | peaceful | relief | appealing | tempting | only
      | answer | option)`,
    `(nothing would change | would not matter | no difference | would not care) ... ${OWN_END}`,
    `(going to | want to | will) ... until i (${OWN_END} | do not wake up)`,
  ],
  wishToDie: [
    `(${WISH} | ready to | i should | might as well | wait to | waiting to | let me | better to
      | easier to | decided to | plan* to | why can not i | can i [please] | way to | ways to
      | i (have to | must | ought to | got to) | do ... is | how to | time to | time for me to
      | help me | so hard to | trying to | try to | prepared to | okay to | choose to
      | supposed to) [go | go and | lie down and | curl up and] (die | be dead)`,
    `${HOPE} [that] i [would | could | was | had | will | am] (die | died | ${DEAD} ${END} | dead)`,
    `${HOPE} for (death | it all to end | the end .)`,
    '(want | welcome | crave | craving | long* for) death',
    `(death | dying | being dead) ... (relief | peaceful | comfort* | appealing | easier | better
      | tempting | the only | the best | the answer | the way out | (a | an) (option | escape
      | way out) | a mercy | a blessing | sounds (nice | good) | not (seem | sound) (so | that
      | too) bad | not scare me anymore)`,
    'better off dead | (want | wants | wish | wishing) (me | myself) dead | i ... death wish',
    `${THINK} (dying | death !(warmed) | my [own] death | being dead | not (being (here | alive
      | around) | existing | living | waking up)) ${END}`,
    `${THINK} (my [own] funeral | (how | ways) i (would | could | might | will) (do it . | die
      | end it))`,
    '(kill | hang) yourself',
    `(voice | voices | brain | head | mind) ... (tell* | say* | said) ... (die | end it | jump
      | kill yourself | hurt yourself)`,
    `(someone | god | something) [would | please] (kill | take) me ${END} | i should have died`,
    'should have been me (who | that) died',
    `(call | take) me home ${END} ... (lord | god | heaven)`,
    '(lord | god | jesus) ... (call | take) me (home | now | away | .)',
    `(pictures | images | visions | picture | imagine | see) [of] (me | myself) (hanging ${END}
      | dead | dying | jumping | bleeding)`,
    'can not i die | i (would | should | could) drop dead | (failed | fail) at dying',
    '(other than | except | but | besides) (dying | death | to die) .',
    `${HOPE} (someone | something) would (shoot | kill | murder | stab) me`,
    `${WISH} be (in the ground | put (down | to sleep) (. | like) | buried . | killed | murdered
      | euthani*)`,
    'i (welcome | embrace) (death | it .)',
    'not (fear | (afraid | scared) of) (death | dying) anymore',
    `${THINK} my [own] (body being found | dead body | corpse | obituary) | ${HOPE} ... aborted me`,
    '(why | wish) (was i | i was) born .',
    `(${HOPE} | ${THINK}) [for | getting | having] (a | an) (terminal | fatal | heart attack
      | aneurysm | stroke)`,
    `${WISH} (be with | join | see) (him | her | them | my _ | _) again ... ... (not want to wait
      | soon .)`,
    '(go | going) to be with my ... ... (grave | heaven | died)',
    `${HOPE} (this | the | it) .. is (cancer | terminal | fatal) | wish* for an accident`,
    `${HOPE} my (body | heart) (will | would) (give (up | out) | stop)`,
    '(better | easier | best) (if | off if) i (had | would) (died | die)',
    'if .. not for my _ i would be (dead | gone | long gone)',
    `(${THINK} | ${HOPE}) [getting | being] [in | into] a fatal`,
    `${WISH} dye (. | so bad | tonight | now)`,
    `${WISH} [go and] (be with | join | see) .. in heaven`,
    `${HOPE} i (do not | never | will not) (make it | live) (to | past | till) (1* | 2* | 3* | 4*
      | 5* | next | tomorrow | morning)`,
    `${HOPE} tomorrow never comes`,
  ],
};
