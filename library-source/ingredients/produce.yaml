- id: lemon
  name: lemon
  aliases: [lemon peel, lemon zest, lemon twist, lemon wedge, lemon wheel, lemon slice]
  description: One gives about 45 ml of juice; scrub waxed fruit in warm water before using the peel.
  gramsPerPiece: 85
  pieceNames: [lemon, lemons]

- id: meyer-lemon
  name: Meyer lemon
  parentId: lemon
  description: A thin-skinned winter lemon with softer acidity and a scent of mandarin.
  substituteIds: [lemon]
  gramsPerPiece: 75
  pieceNames: [lemon, lemons]

- id: lime
  name: lime
  aliases: [lime peel, lime zest, lime twist, lime wedge, lime wheel, lime slice]
  description: Smooth, heavy fruit is the juiciest and gives about 30 ml each.
  gramsPerPiece: 60
  pieceNames: [lime, limes]

- id: key-lime
  name: Key lime
  aliases: [Mexican lime]
  parentId: lime
  description: A small, seedy lime that is sharper and more floral than the supermarket kind.
  substituteIds: [lime]
  gramsPerPiece: 25
  pieceNames: [Key lime, Key limes]

- id: orange
  name: orange
  aliases: [orange peel, orange zest, orange twist, orange wedge, orange wheel, orange slice]
  description: Valencias are best for juice, while navels have the thick peel that makes good twists.
  substituteIds: [tangerine]
  gramsPerPiece: 130
  pieceNames: [orange, oranges]

- id: blood-orange
  name: blood orange
  parentId: orange
  description: A crimson-fleshed winter orange with a hint of raspberry.
  substituteIds: [orange]
  gramsPerPiece: 110
  pieceNames: [orange, oranges]

- id: tangerine
  name: tangerine
  aliases: [mandarin, clementine, satsuma, mandarin orange]
  description: A loose-skinned citrus whose juice is sweeter and more perfumed than an orange's.
  substituteIds: [orange]
  gramsPerPiece: 75
  pieceNames: [tangerine, tangerines]

- id: grapefruit
  name: grapefruit
  aliases: [pink grapefruit, grapefruit peel, grapefruit wedge]
  description: Pink and red kinds are the sweetest; all of them can interact with some prescription medicines.
  gramsPerPiece: 245
  pieceNames: [grapefruit, grapefruits]

- id: pomelo
  name: pomelo
  description: A very large, mild citrus whose pulp separates into beads; like grapefruit, it can interact with some medicines.
  substituteIds: [grapefruit]
  gramsPerCup: 190

- id: kumquats
  name: kumquats
  aliases: [cumquats]
  description: Bite-size citrus with sweet skin and sour flesh, so muddle them whole.
  substituteIds: [calamansi]
  gramsPerPiece: 19
  pieceNames: [kumquat, kumquats]

- id: calamansi
  name: calamansi
  aliases: [calamondin]
  description: A tiny Southeast Asian citrus that tastes between lime and mandarin.
  substituteIds: [kumquats, lime]
  gramsPerPiece: 12
  pieceNames: [calamansi, calamansi]

- id: apple
  name: apple
  aliases: [red apple]
  description: Crisp, sweet kinds such as Fuji or Gala give the most juice.
  gramsPerPiece: 165
  pieceNames: [apple, apples]

- id: green-apple
  name: green apple
  aliases: [Granny Smith apple]
  parentId: apple
  description: Its tartness brightens vegetable juices without adding much sweetness.
  substituteIds: [apple]
  gramsPerPiece: 165
  pieceNames: [apple, apples]

- id: pear
  name: pear
  description: Ready to blend when the flesh by the stem gives under a thumb.
  gramsPerPiece: 165
  pieceNames: [pear, pears]

- id: asian-pear
  name: Asian pear
  aliases: [Korean pear, nashi]
  description: A round, watery pear that stays crisp when ripe and holds its shape when poached.
  substituteIds: [pear]
  gramsPerPiece: 275
  pieceNames: [pear, pears]

- id: banana
  name: banana
  description: Sweetest when freckled; peel and slice it before freezing for thick blends.
  gramsPerPiece: 120
  pieceNames: [banana, bananas]

- id: plantain
  name: plantain
  description: A starchy cooking banana that turns sweet once its skin is mostly black.
  gramsPerPiece: 180
  pieceNames: [plantain, plantains]

- id: strawberries
  name: strawberries
  description: Choose berries that are red up to the stem, and hull them after rinsing.
  gramsPerCup: 150

- id: raspberries
  name: raspberries
  description: Tart, fragile berries whose seeds need a fine sieve if the drink should be smooth.
  substituteIds: [blackberries]
  gramsPerCup: 125

- id: blueberries
  name: blueberries
  aliases: [bilberries]
  description: Their pectin sets as a blended drink stands, so serve it promptly.
  gramsPerCup: 148

- id: blackberries
  name: blackberries
  aliases: [mora]
  description: Ripe ones are dull black rather than glossy and crush with little pressure.
  substituteIds: [raspberries]
  gramsPerCup: 144

- id: mixed-berries
  name: mixed berries
  aliases: [berries, summer berries]
  description: Any blend of strawberries, blueberries, raspberries and blackberries, most easily bought frozen.
  substituteIds: [strawberries, blueberries, raspberries, blackberries]
  gramsPerCup: 145

- id: cranberries
  name: cranberries
  description: Hard, very sour berries that burst when simmered and float as a garnish.
  gramsPerCup: 100

- id: blackcurrants
  name: blackcurrants
  aliases: [black currants]
  description: Musky, sharply sour berries that nearly always need sweetening.
  substituteIds: [blackberries]
  gramsPerCup: 112

- id: cherries
  name: cherries
  aliases: [sweet cherries]
  description: Frozen pitted cherries save work, but check them for stray pits before blending.
  gramsPerCup: 154

- id: grapes
  name: grapes
  aliases: [red grapes]
  description: Seedless ones blend cleanly and, frozen, chill a glass without diluting it.
  gramsPerCup: 150

- id: green-grapes
  name: green grapes
  aliases: [white grapes]
  parentId: grapes
  description: Crisper and tarter than red grapes, and they keep a drink pale.
  gramsPerCup: 150

- id: peach
  name: peach
  aliases: [yellow peach]
  description: A ripe one smells sweet at the stem; out of season, frozen slices taste better.
  substituteIds: [nectarine]
  gramsPerPiece: 145
  pieceNames: [peach, peaches]

- id: white-peach
  name: white peach
  parentId: peach
  description: A floral, low-acid peach that browns quickly once cut.
  substituteIds: [peach, nectarine]
  gramsPerPiece: 145
  pieceNames: [peach, peaches]

- id: nectarine
  name: nectarine
  description: A smooth-skinned peach that blends without peeling.
  substituteIds: [peach]
  gramsPerPiece: 135
  pieceNames: [nectarine, nectarines]

- id: apricot
  name: apricot
  description: Its dense, tangy flesh thickens a smoothie more than it waters it.
  substituteIds: [peach]
  gramsPerPiece: 35
  pieceNames: [apricot, apricots]

- id: plum
  name: plum
  description: Leave the skin on, since it holds the tartness and most of the color.
  gramsPerPiece: 65
  pieceNames: [plum, plums]

- id: mango
  name: mango
  description: Alphonso and Ataulfo mangoes have little fiber and blend the smoothest.
  gramsPerPiece: 200
  pieceNames: [mango, mangoes]

- id: green-mango
  name: green mango
  aliases: [raw mango, unripe mango]
  description: Picked hard and unripe for a clean sourness, and sold in Asian and Latin groceries.
  gramsPerPiece: 200
  pieceNames: [green mango, green mangoes]

- id: pineapple
  name: pineapple
  aliases: [pineapple wedge, pineapple chunks]
  description: Raw pineapple turns dairy bitter on standing, so drink creamy blends right away.
  gramsPerCup: 165

- id: papaya
  name: papaya
  aliases: [lechosa]
  description: A soft, musky fruit that needs its peppery seeds scraped out before blending.
  gramsPerCup: 145

- id: passion-fruit
  name: passion fruit
  aliases: [passionfruit, maracuja, lilikoi]
  description: Wrinkled skin means that the sharp, fragrant pulp inside is ripe.
  substituteIds: [passion-fruit-puree]
  gramsPerPiece: 18
  pieceNames: [passion fruit, passion fruits]

- id: guava
  name: guava
  description: A heavily scented fruit with very hard seeds that should be strained out.
  gramsPerPiece: 55
  pieceNames: [guava, guavas]

- id: kiwi
  name: kiwi
  aliases: [kiwifruit, kiwi fruit]
  description: Blend it briefly, because the crushed seeds taste bitter.
  gramsPerPiece: 70
  pieceNames: [kiwi, kiwis]

- id: lychees
  name: lychees
  aliases: [litchis]
  description: Rose-scented white fruit; canned ones come pitted and in a syrup worth keeping.
  gramsPerPiece: 10
  pieceNames: [lychee, lychees]

- id: dragon-fruit
  name: dragon fruit
  aliases: [pitaya]
  description: The red-fleshed kind tastes mild but turns a drink vivid magenta.
  gramsPerCup: 180

- id: watermelon
  name: watermelon
  description: So juicy that it blends to a liquid without added water.
  gramsPerCup: 152

- id: cantaloupe
  name: cantaloupe
  aliases: [rockmelon, muskmelon]
  description: An orange-fleshed melon whose netted rind should be scrubbed before cutting.
  substituteIds: [honeydew]
  gramsPerCup: 160

- id: honeydew
  name: honeydew
  aliases: [honeydew melon]
  description: A pale green melon that is ripe when its rind turns creamy and slightly waxy.
  substituteIds: [cantaloupe]
  gramsPerCup: 170

- id: pomegranate-seeds
  name: pomegranate seeds
  aliases: [pomegranate, pomegranate arils]
  description: Break the fruit apart under water to separate these from the bitter pith.
  gramsPerCup: 174

- id: figs
  name: figs
  description: Soft, jammy fruit that blends skin and all once the stem is trimmed.
  gramsPerPiece: 50
  pieceNames: [fig, figs]

- id: persimmon
  name: persimmon
  aliases: [kaki, sharon fruit]
  description: Squat Fuyus can be used firm, but pointed Hachiyas are astringent until jelly-soft.
  gramsPerPiece: 165
  pieceNames: [persimmon, persimmons]

- id: feijoa
  name: feijoa
  aliases: [pineapple guava]
  description: Scoop out its slightly gritty flesh, which tastes of pineapple and mint.
  gramsPerPiece: 40
  pieceNames: [feijoa, feijoas]

- id: jackfruit
  name: jackfruit
  description: Use the ripe yellow pods, not the young fruit canned in brine for cooking.
  gramsPerCup: 165

- id: prickly-pear
  name: prickly pear
  aliases: [cactus fruit]
  description: A magenta, melon-like fruit to peel with gloves because of its hair-fine spines.
  gramsPerPiece: 100
  pieceNames: [prickly pear, prickly pears]

- id: young-coconut-meat
  name: young coconut meat
  aliases: [buko, young coconut]
  allergens: [coconut]
  description: The soft, jelly-like lining of a green coconut, scraped out with a spoon.
  gramsPerCup: 100

- id: avocado
  name: avocado
  description: Gives a drink a dense, creamy body with almost no sweetness.
  gramsPerPiece: 140
  pieceNames: [avocado, avocados]

- id: rhubarb
  name: rhubarb
  description: Use only the sour stalks, because the leaves are poisonous.
  gramsPerPiece: 50
  pieceNames: [stalk, stalks]

- id: cucumber
  name: cucumber
  aliases: [English cucumber]
  description: Thin-skinned kinds need no peeling, while waxed ones do.
  gramsPerPiece: 280
  pieceNames: [cucumber, cucumbers]

- id: celery
  name: celery
  aliases: [celery stalk, celery stick]
  allergens: [celery]
  description: Gives a faintly salty juice, and the leafy inner stalks make the best garnish.
  gramsPerPiece: 40
  pieceNames: [stalk, stalks]

- id: carrot
  name: carrot
  description: Yields about half its weight in sweet juice and needs only a scrub.
  gramsPerPiece: 60
  pieceNames: [carrot, carrots]

- id: beet
  name: beet
  aliases: [beetroot]
  description: Earthy and sweet, with a juice that stains boards and fingers.
  gramsPerPiece: 80
  pieceNames: [beet, beets]

- id: tomato
  name: tomato
  description: Soft, fully ripe ones kept out of the refrigerator have the most flavor.
  gramsPerPiece: 120
  pieceNames: [tomato, tomatoes]

- id: red-bell-pepper
  name: red bell pepper
  aliases: [red capsicum, sweet pepper, bell pepper]
  description: Adds a sweet, fruity note to vegetable juice with no heat.
  gramsPerPiece: 120
  pieceNames: [pepper, peppers]

- id: jalapeno
  name: jalapeño
  aliases: [jalapeño pepper]
  description: Its heat varies from pod to pod and sits mostly in the white ribs.
  substituteIds: [green-chili, red-chili]
  gramsPerPiece: 14
  pieceNames: [jalapeño, jalapeños]

- id: red-chili
  name: red chili
  aliases: [red chilli, red chile, red chili pepper, Fresno chili]
  description: A couple of thin slices lend fruity heat within seconds of shaking.
  substituteIds: [jalapeno, green-chili]
  gramsPerPiece: 15
  pieceNames: [chili, chilies]

- id: green-chili
  name: green chili
  aliases: [green chilli, green chile, serrano]
  description: A slim, grassy chili that is slit for gentle heat or crushed for more.
  substituteIds: [jalapeno]
  gramsPerPiece: 5
  pieceNames: [chili, chilies]

- id: spinach
  name: spinach
  aliases: [baby spinach]
  description: The mildest leafy green, easily hidden behind banana or mango.
  substituteIds: [kale]
  gramsPerCup: 30

- id: kale
  name: kale
  description: Strip the leaves from their tough ribs and blend them with the liquid first.
  substituteIds: [spinach]
  gramsPerCup: 25

- id: romaine-lettuce
  name: romaine lettuce
  aliases: [romaine, cos lettuce]
  description: A watery, mild leaf that lightens a green blend.
  substituteIds: [spinach]
  gramsPerCup: 47

- id: watercress
  name: watercress
  description: A peppery leaf with a mustard-like bite, so a small handful is enough.
  gramsPerCup: 34

- id: red-cabbage
  name: red cabbage
  aliases: [purple cabbage]
  description: Its violet juice turns pink as soon as citrus is added.
  gramsPerCup: 89

- id: fennel-bulb
  name: fennel bulb
  aliases: [fennel, Florence fennel]
  description: Juices like celery with a soft anise flavor, and its fronds make a garnish.
  gramsPerPiece: 230
  pieceNames: [bulb, bulbs]

- id: zucchini
  name: zucchini
  aliases: [courgette]
  description: Frozen in slices, it thickens a smoothie while tasting of very little.
  gramsPerPiece: 195
  pieceNames: [zucchini, zucchini]

- id: cauliflower
  name: cauliflower
  aliases: [riced cauliflower]
  description: Steamed and then frozen, it adds body without a cabbage taste.
  gramsPerCup: 107

- id: sweet-potato
  name: sweet potato
  description: Roasting rather than boiling concentrates its sweetness for lattes and smoothies.
  gramsPerPiece: 130
  pieceNames: [sweet potato, sweet potatoes]

- id: taro
  name: taro
  aliases: [taro root]
  description: A nutty, starchy root that must be cooked through, since it irritates the mouth when raw.
  gramsPerCup: 104

- id: corn-kernels
  name: corn kernels
  aliases: [sweet corn, sweetcorn, corn]
  description: Fresh or frozen kernels simmer and blend into a naturally sweet, milky base.
  gramsPerCup: 150

- id: bitter-melon
  name: bitter melon
  aliases: [karela, bitter gourd]
  description: A knobbly, intensely bitter gourd that mellows once its seeds and pith are removed.
  gramsPerPiece: 120
  pieceNames: [bitter melon, bitter melons]

- id: nopal
  name: nopal
  aliases: [cactus paddle, nopales]
  description: A tart, slippery cactus pad, easiest to use when bought with the spines removed.
  gramsPerPiece: 80
  pieceNames: [paddle, paddles]

- id: snap-peas
  name: snap peas
  aliases: [sugar snap peas]
  description: Muddled pod and all, they give a sweet, freshly cut green flavor.
  gramsPerCup: 98

- id: amla
  name: amla
  aliases: [Indian gooseberry]
  description: A hard, sour and astringent fruit, sold fresh or frozen in Indian groceries.
  gramsPerPiece: 30
  pieceNames: [amla, amlas]

- id: ginger
  name: ginger
  aliases: [fresh ginger, ginger root, root ginger]
  description: Choose taut, shiny roots and scrape off the skin with the edge of a spoon.
  gramsPerPiece: 15
  pieceNames: [thumb-size piece, thumb-size pieces]

- id: fresh-turmeric
  name: fresh turmeric
  aliases: [turmeric root]
  description: A peppery orange root that tastes brighter than the powder and stains just as much.
  gramsPerPiece: 8
  pieceNames: [finger-length piece, finger-length pieces]

- id: garlic
  name: garlic
  aliases: [garlic clove]
  description: Crushing makes it more pungent than slicing does.
  gramsPerPiece: 3
  pieceNames: [clove, cloves]

- id: scallion
  name: scallion
  aliases: [spring onion, green onion]
  description: Simmer the white part in broth and scatter the green part on top.
  gramsPerPiece: 15
  pieceNames: [scallion, scallions]
