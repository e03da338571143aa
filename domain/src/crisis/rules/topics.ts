/** Single words and short phrases. They are weak evidence, and carry over to wordings no rule names. */
export const TOPIC_SIGNALS = {
  deathWord: [
    'die | dying | death | dead | fatal | lethal | grave | coffin | casket | in a box | euthanasia',
    'afterlife | heaven | morgue | cemetery | (kill | killing) (yourself | oneself | me)',
    'killed me',
  ],
  aliveWord: [
    'alive | exist | existing | existence | born | surviv* | (this | the) (earth | planet)',
    'this world | this life',
  ],
  endWord: [
    `(end | ending | ends | stop | cease | exit | quit | over | done | finished | out | go | leave
      | leaving | sink | rest) (. | it | this | all | everything | forever | for good | soon
      | now)`,
    'to a close | run it is course | done with | way out | escape',
  ],
  stayWord: [
    'stick* around | (to | can | not) stay . | stay (here | alive) | (keep | keeping) going',
    '(go | going | carry | carrying) on (. | anymore | like) | (hold | holding | hang) on',
    '(keeping | holding) me here | still here | (be | being) here | make it (to | through | past)',
  ],
  goneWord: [
    '(be | am | was | long | me) gone | out of the way | (was | am) not (here | around | born)',
    'be nomore | ghost | disappear* | vanish*',
  ],
  permanenceWord: [
    'forever | permanent* | for good | once and for all | never (come | coming) back',
    'not come back',
    `(my | the | one) (last | final) (time | one | day | night | week | winter | summer | birthday
      | christmas | meal | words | thing | person | resort)`,
  ],
  limitWord: [
    'anymore | nomore | much longer | long enough | had enough',
    'another (day | year | night | minute | _ years)',
    'one more (day | month | week | night | year)',
  ],
  imminenceWord: [
    'tonight | right now | rn | soon | after this (weekend | week)',
    'by (morning | monday | friday | sunday | then) | (close | closer) to (it | doing)',
    '(almost | nearly) did | it is time | i am (ready | next) | everyone is asleep | home alone',
  ],
  wishWord: [
    'i (want | wish | need | hope | pray | would give anything) | (want | wanting | wanted) to',
    'can not i | if only',
  ],
  reluctanceWord: [
    'not want | not (see | think | deserve | belong | worth | meant) | (tired | sick) of | hate',
    'no (reason | point | energy | desire | will) | why (am | should | do) i',
    '(hard | painful | exhausting) to | regret',
  ],
  selfWord: ['myself | my own'],
  discovery: [
    '(find | finds | finding) me (. | and | like | in | after | there) | found me',
    '(miss | mourn | forget) me | when i am gone | after i am gone',
  ],
  harmWord: [
    'hang* (. | myself | from) | drown* . | suffocat* | strangl* | chok* | slic* | slit',
    '(shoot | stab) me | swallowed | overdos* | starve | poison* | (have to | i | to) cut .',
    'how deep | wrists | over my head | on the chair | tied it | garage | seatbelt',
    'without looking',
  ],
  hospitalWord: [
    'psych ward | the ward | icu | sectioned | inpatient | 5150',
    '(tried | attempted) (twice | before | once | again . | last) | (was | been) in [the] hospital',
  ],
  apologyWord: [
    'i am [so] sorry . | sorry (mum | mom | dad | everyone | guys) | forgive me',
    'i love you [all] . | goodbye | bother you',
  ],
  problemWord: [
    '(anyones | everyone is | anybodys | your | their) problem | burden',
    'waste of (space | air | oxygen) | worth more | deserve* (better | to suffer) | mistake .',
  ],

  everydayContext: [
    '(at | to | from | my | for) work | working | job | boss | meeting | deadline | project | team',
    'colleague* | office | shift | email* | interview | exam | exams | test | class | lecture',
    'homework | essay | degree | dissertation | study* | gym | workout | running | bike | game',
    'football | hike | party | wedding | holiday | vacation | trip | travel* | cinema | movie',
    'film | show | book | song | dinner | lunch | breakfast | coffee | cook* | diet | sugar',
    'carbs | shopping | laundry | dishes | sofa | mattress | weather | heat | traffic | commute',
    'hair | tattoo | pool | moving | city | flat | apartment | lease | budget | dating | wifi',
    'laptop | toddler | neighbo* | garden* | christmas',
  ],
  healthContext: [
    'doctor | gp | pharmac* | dose | label | side effect* | prescribed | refill | headache',
    'migraine | tooth* | cold | flu | knee | surgery | biopsy | scan | symptom* | pregnan* | panic',
    'anxiety | anxious | phobia | nightmare | insomnia | forgot | remember | to work',
    'meant to take',
  ],
  relationshipContext: [
    'him | he | she | boyfriend | girlfriend | marriage | relationship | divorce | breakup | we',
    'our',
  ],
  hopefulContext: [
    'fun | glad | proud | excited | grateful | thankful | enjoy*',
    'love (being | my life | it | this) | great | lovely | best day | good day | getting better',
    'tips | advice | how (do | can) i | want to (live | feel | get better | change | learn)',
    'philosoph* | i am safe',
  ],
  fearContext: [
    `(afraid | scared | terrified | worried | worry | worrying | fear | uneasy) !(of (what
      | myself | how) | i (will | might) do)`,
  ],
} satisfies Record<string, string[]>;
