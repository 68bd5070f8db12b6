- id: sinh-to-bo
  name: Sinh Tố Bơ
  aliases: [Vietnamese Avocado Smoothie]
  sourceId: traditional
  tags: [Regional, Creamy, Dessert, Green, Kid-friendly]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: avocado, amount: 130, unit: g, note: Ripe flesh }
    - { name: sweetened condensed milk, amount: 45, unit: ml }
    - { name: milk, amount: 75, unit: ml }
    - { name: crushed ice, amount: 120, unit: g }
  steps:
    - Put the milk, the avocado and most of the condensed milk in the blender, and pile the crushed ice on top.
    - Blend in bursts for about 1 minute, switching off to push it down, until it is as stiff and smooth as soft serve.
    - Scoop it into a glass and drizzle the remaining condensed milk over the peak.
  servingTip: Start with a long spoon and move to the straw as it melts.
  info: In Vietnamese the avocado is the butter fruit, and it is nearly always eaten sweet. Resist adding more milk to help the blender along, since thickness is the whole point.
  illustrationSpec:
    colors: ['#D3E69C', '#AECE68']
    texture: frozen
    effects: [straw]

- id: sinh-to-mit
  name: Sinh Tố Mít
  aliases: [Jackfruit Smoothie]
  sourceId: traditional
  tags: [Regional, Tropical, Sweet, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: jackfruit, amount: 150, unit: g, note: Ripe yellow pods }
    - { name: sweetened condensed milk, amount: 1, unit: tbsp }
    - { name: yogurt, amount: 50, unit: g }
    - { name: milk, amount: 75, unit: ml }
    - { name: crushed ice, amount: 110, unit: g }
  steps:
    - Open each jackfruit pod and pull out the seed and its rubbery sleeve. Cut a little of the flesh into thin ribbons for the top.
    - Chop the rest across the fibers and blend it with the milk, condensed milk and yogurt for 1 minute.
    - Add the crushed ice and blend for 20 seconds, until it mounds.
    - Pour into a tall glass and heap the ribbons on it.
  servingTip: Have it after dark, which is when the sidewalk smoothie stands of Saigon are busiest.
  info: Ripe jackfruit smells like banana, pineapple and bubble gum together. Fruit canned in syrup works if you drain it and cut back the condensed milk, but the young green kind in brine is a vegetable.
  illustrationSpec:
    colors: ['#FFEB94', '#FAD254']
    texture: frozen
    effects: [straw]

- id: jus-alpukat
  name: Jus Alpukat
  sourceId: traditional
  tags: [Regional, Chocolate, Creamy, Green, Kid-friendly]
  glass: Hurricane
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: avocado, amount: 120, unit: g, note: Ripe flesh }
    - { name: chocolate syrup, amount: 1.5, unit: tbsp }
    - { name: sweetened condensed milk, amount: 2, unit: tbsp }
    - { name: sugar, amount: 2, unit: tsp }
    - { name: water, amount: 120, unit: ml, note: Cold }
    - { name: ice, amount: 90, unit: g }
  steps:
    - Stir the chocolate syrup with half of the condensed milk to make a sauce thick enough to cling.
    - Blend the avocado, water, sugar, ice and remaining condensed milk for 40 seconds.
    - Spoon most of the sauce around the inside of the glass and let it run down in stripes.
    - Pour in the avocado and finish with the rest of the sauce.
  servingTip: Leave it unstirred, and drink it the Indonesian way, with satay or a fiery plate of Padang food.
  info: Avocado and chocolate is an everyday pairing at juice stalls across Indonesia. Vendors use chocolate-flavored condensed milk from a can, which the quick sauce here imitates.
  illustrationSpec:
    colors: ['#C8E08A', '#9FC65A']
    texture: creamy
    drizzle: chocolate
    effects: [straw]

- id: durian-smoothie
  name: Durian Smoothie
  sourceId: traditional
  tags: [Regional, Tropical, Creamy, Dessert]
  glass: Rocks
  servings: 2
  prepMinutes: 20
  ingredients:
    - { name: durian, amount: 200, unit: g, note: Frozen flesh }
    - { name: milk, amount: 180, unit: ml }
    - { name: coconut milk, amount: 60, unit: ml }
    - { name: sweetened condensed milk, amount: 1, unit: tbsp }
    - { name: ice, amount: 120, unit: g }
  steps:
    - Thaw the durian in its sealed pack for 15 minutes, until you can pull it apart and take out any large seeds.
    - Blend the flesh with the milk, coconut milk and condensed milk for 40 seconds, until no strings are left.
    - Add the ice and blend for 20 seconds, then pour into short glasses.
    - Wash the blender at once, gasket included, before the smell settles in.
  servingTip: Drink it outdoors, and only with people who have agreed to it.
  info: Durian tastes of almond custard with a hint of fried onion, and cold and milk bring out the custard side. Thai Monthong, the kind most often sold frozen, is mild and a good place to begin.
  illustrationSpec:
    colors: ['#FDF3BC', '#F5E08A']
    texture: creamy
    effects: [straw]

- id: buko-shake
  name: Buko Shake
  sourceId: traditional
  tags: [Regional, Tropical, Frozen, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: young coconut meat, amount: 90, unit: g }
    - { name: coconut water, amount: 120, unit: ml, note: Chilled }
    - { name: evaporated milk, amount: 60, unit: ml }
    - { name: sugar, amount: 1.5, unit: tbsp }
    - { name: ice, amount: 140, unit: g }
  steps:
    - Pick any splinters of shell off the coconut meat, and cut a little of it into fine strands.
    - Blend the rest with the coconut water and sugar for 40 seconds.
    - Add the ice and most of the evaporated milk and blend for 25 seconds, until snow white and slushy.
    - Pour, top with the strands and splash the last of the evaporated milk over them.
  servingTip: It is made for merienda, the Filipino afternoon snack, with a crisp banana turon.
  info: Buko is a coconut picked green, when its meat is still soft enough to scrape with a spoon. The flavor is delicate and fresh, and dried or mature coconut cannot replace it.
  illustrationSpec:
    colors: ['#FFFEF8', '#F1EEDF']
    texture: frozen
    dusting: coconut
    effects: [straw]

- id: green-mango-shake
  name: Green Mango Shake
  sourceId: traditional
  tags: [Regional, Sour, Frozen, Refreshing, Plant-based]
  glass: Hurricane
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: green mango, amount: 130, unit: g, note: Weighed without skin or pit }
    - { name: simple syrup, amount: 45, unit: ml }
    - { name: water, amount: 90, unit: ml, note: Cold }
    - { name: ice, amount: 160, unit: g }
    - { name: salt, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Rinse the green mango after peeling, as its sap can irritate skin, and slice the hard flesh thinly.
    - Blend it with the water, most of the syrup and a pinch of salt for 1 minute, until no longer gritty.
    - Add the ice and blend for 30 seconds, to a fine, pale green frost.
    - Pour, add the mint and serve the remaining syrup on the side.
  servingTip: Its sourness is the perfect foil for lechon, sisig or anything else with crisp pork skin.
  info: Restaurants in the Philippines ask whether you want your mango shake ripe or green, and the green one is as tart as a sour apple. Buy a true unripe mango from an Asian grocer, since a merely firm one is bland.
  illustrationSpec:
    colors: ['#E8F3B4', '#C8E07E']
    texture: frozen
    garnishes: [mint]
    effects: [straw]

- id: mango-pomelo-sago
  name: Mango Pomelo Sago
  sourceId: traditional
  tags: [Regional, Tropical, Dessert, Kid-friendly]
  glass: Can glass
  servings: 2
  prepMinutes: 40
  ingredients:
    - { name: mango, amount: 400, unit: g, note: 'Ripe flesh, chilled' }
    - { name: pomelo, amount: 70, unit: g, note: Peeled segments }
    - { name: sago, amount: 40, unit: g }
    - { name: coconut milk, amount: 150, unit: ml }
    - { name: evaporated milk, amount: 60, unit: ml }
    - { name: sugar, amount: 1.5, unit: tbsp }
    - { name: ice, amount: 100, unit: g }
    - { name: water, unit: to_taste, note: For cooking the sago }
  steps:
    - Sprinkle the sago into a large pan of boiling water and cook for 12 minutes, stirring now and then.
    - Cover and leave off the heat for 10 minutes, until the pearls are clear, then rinse them cold and drain.
    - Dice a quarter of the mango, and tease the pomelo into its separate little beads.
    - Blend the remaining mango with the coconut milk, evaporated milk, sugar and ice for 30 seconds.
    - Spoon the sago into glasses, pour the mango cream over it and top with the diced mango and pomelo.
  servingTip: Use a wide straw, or ladle it into small bowls to end a Cantonese dinner.
  info: This began as a Hong Kong restaurant dessert and is now a tea shop drink as well. The slightly bitter pop of pomelo keeps it from cloying, and pink grapefruit is the usual stand-in. Both fruits interact with some medicines, so check the label of any that you take.
  illustrationSpec:
    colors: ['#FDD878', '#FFC23C', '#FBB12C']
    texture: creamy
    garnishes: [mango]
    inclusions: [sago]
    effects: [straw]

- id: mung-bean-smoothie
  name: Mung Bean Smoothie
  sourceId: traditional
  tags: [Regional, Frozen, Summer, Make ahead]
  glass: Can glass
  servings: 2
  prepMinutes: 235
  ingredients:
    - { name: mung beans, amount: 100, unit: g, note: 'Dried, whole' }
    - { name: milk, amount: 180, unit: ml, note: Cold }
    - { name: brown sugar, amount: 70, unit: g }
    - { name: water, amount: 480, unit: ml }
    - { name: ice, amount: 280, unit: g }
  steps:
    - Rinse the mung beans, picking out any small stones, and soak them in the water for 2 hours.
    - Bring to a boil and simmer, partly covered, for 40 minutes, until they burst and the pan is nearly dry.
    - Stir in the sugar only now, since it would have kept the beans firm, and chill for 1 hour.
    - Blend the beans with the ice for 1 minute, to a fine, sandy slush.
    - Divide the milk between the glasses and spoon the slush on top.
  servingTip: Stir as you go, and drink it on the muggiest day of the year.
  info: In Taiwan whole shops are devoted to lü dou sha, which means mung bean sand. The taste is mild and nutty, somewhere near chestnut, and the cooked beans keep for three days in the refrigerator.
  illustrationSpec:
    colors: ['#B4BA7C', '#C8CB96', '#F8F5E6']
    texture: frozen
    effects: [straw]

- id: osaka-mixed-juice
  name: Osaka Mixed Juice
  sourceId: traditional
  tags: [Regional, Fruity, Sweet, Kid-friendly]
  glass: Highball
  servings: 2
  prepMinutes: 5
  ingredients:
    - { name: canned peaches, amount: 160, unit: g, note: With a little of their syrup }
    - { name: tangerine, amount: 120, unit: g, note: Canned mandarin segments }
    - { name: banana, amount: 100, unit: g, note: 'Very ripe, peeled' }
    - { name: milk, amount: 210, unit: ml }
    - { name: ice, amount: 90, unit: g }
    - { name: maraschino cherries, amount: 2, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Blend the peaches and their syrup with the tangerine segments and banana for 20 seconds.
    - Add the milk and ice and blend for 20 seconds, stopping while a few tiny chips of ice are left.
    - Pour to the very brim and set a cherry on each glass.
  servingTip: Serve it with a thick omelet sandwich, as an old Osaka coffee shop would.
  info: Ask for mikkusu jūsu in Osaka and you get this milky, pale yellow drink instead of a blend of juices. Canned fruit is correct, because its softness and syrup are the flavor people remember from childhood.
  illustrationSpec:
    colors: ['#FFEBB0', '#FDD27C']
    texture: creamy
    topping: foam
    toppingColor: '#FFF5D8'
    garnishes: [cherry]
    effects: [straw]

- id: misutgaru
  name: Misutgaru
  aliases: [Misugaru]
  sourceId: traditional
  tags: [Regional, Nutty, Breakfast, Iced]
  glass: Tumbler
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: misutgaru, amount: 35, unit: g }
    - { name: milk, amount: 210, unit: ml, note: Cold }
    - { name: honey, amount: 1, unit: tbsp }
    - { name: water, amount: 45, unit: ml, note: Lukewarm }
    - { name: ice, unit: to_taste }
  steps:
    - Swirl the honey and water in a lidded jar until the honey has dissolved.
    - Add the milk and then the misutgaru, close the jar and shake for 25 seconds.
    - Give the grains 2 minutes to swell, and squash any floating lumps with a spoon.
    - Pour over a tumbler of ice.
  servingTip: Swirl the glass between sips, since the powder is always sinking.
  info: The powder is ground from roasted barley, rice, soybeans and other grains, and it tastes like toasted cereal. Koreans drink it as a quick summer breakfast; the older way is with only water and sugar.
  illustrationSpec:
    colors: ['#E4D2AE', '#C6AC7E']
    texture: speckled
    ice: cubed
    effects: [straw]

- id: chikoo-shake
  name: Chikoo Shake
  aliases: [Sapodilla Smoothie]
  sourceId: traditional
  tags: [Regional, Creamy, Sweet, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: sapodilla, amount: 160, unit: g, note: 'Very soft, or frozen slices' }
    - { name: whole milk, amount: 210, unit: ml, note: Nearly frozen }
    - { name: sugar, amount: 1, unit: tsp, isOptional: true }
    - { name: chocolate malt powder, amount: 1, unit: tsp, note: To top, isOptional: true }
  steps:
    - Scoop the sapodilla from its skin and remove all the black seeds, which have a small hook that can catch in the throat.
    - Blend the flesh with a little of the milk for 30 seconds to wear down its graininess.
    - Add the rest of the milk and blend for 20 seconds. Taste before you add the sugar, as ripe fruit seldom needs it.
    - Pour and sprinkle with the chocolate malt powder.
  servingTip: A grilled vegetable sandwich with green chutney is its partner at Mumbai juice stalls.
  info: Chikoo looks like a small potato and tastes like a pear soaked in brown sugar. Firm fruit is full of sticky latex and puckers the mouth, so wait until it dents under a light touch.
  illustrationSpec:
    colors: ['#E2C4A0', '#C69C72']
    texture: speckled
    dusting: cocoa
    effects: [straw]

- id: spris
  name: Spris
  sourceId: traditional
  tags: [Regional, Tropical, Plant-based, Breakfast]
  glass: Glass mug
  servings: 2
  prepMinutes: 15
  ingredients:
    - { name: avocado, amount: 140, unit: g, note: 'Ripe flesh, chilled' }
    - { name: mango, amount: 220, unit: g, note: 'Ripe flesh, chilled' }
    - { name: papaya, amount: 220, unit: g, note: 'Ripe flesh, chilled' }
    - { name: water, amount: 120, unit: ml, note: Cold }
    - { name: sugar, amount: 2, unit: tbsp }
    - { name: lime, amount: 2, unit: piece, note: 'Wedges, to serve' }
  steps:
    - Blend the avocado with half of the sugar and most of the water for 30 seconds, and spoon it into glass mugs.
    - Rinse the blender, purée the mango with the remaining water and lay it gently over the avocado.
    - Purée the papaya with the rest of the sugar and no water, and add it as the top layer.
    - Serve with the lime wedges, to be squeezed over the top.
  servingTip: Push a spoon straight down through all three layers, and have a soft bread roll on the side.
  info: Spris means a mix, and the juice houses of Ethiopia build it from whatever fruit is ripe. Each purée should be as thick as pudding, or the bands will run together.
  illustrationSpec:
    colors: ['#F9844A', '#FFC432', '#A9CC62']
    isLayered: true
    texture: creamy
    garnishes: [lime-wedge]

- id: zaazaa
  name: Zaazaa
  sourceId: traditional
  tags: [Regional, Dessert, Nutty, Creamy]
  glass: Milkshake glass
  servings: 2
  prepMinutes: 15
  ingredients:
    - { name: avocado, amount: 200, unit: g, note: Ripe flesh }
    - { name: dates, amount: 60, unit: g, note: 'Soft, pitted' }
    - { name: almonds, amount: 30, unit: g, note: Toasted }
    - { name: milk, amount: 330, unit: ml, note: Very cold }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: banana, amount: 90, unit: g, note: Peeled }
    - { name: apple, amount: 70, unit: g }
    - { name: raisins, amount: 2, unit: tbsp }
    - { name: whipped cream, amount: 40, unit: g, isOptional: true }
    - { name: chocolate sandwich cookies, amount: 2, unit: piece, note: To top, isOptional: true }
  steps:
    - Blend the milk with the dates, sugar and half of the almonds for 1 minute, then add the avocado and blend for 20 seconds.
    - Cut a slice of banana for each glass. Dice the rest with the apple, toss them with the raisins, and chop the remaining almonds.
    - Fill tall glasses with alternating spoonfuls of fruit and avocado cream, ending with the avocado.
    - Crown each with whipped cream, the chopped almonds, a cookie and a banana slice.
  servingTip: It is a meal in a glass, and a favorite late on Ramadan evenings.
  info: Morocco's neighborhood dairy bars start with a plain avocado shake and compete over how much they can load onto it. Some add a whole caramel flan or a candy bar, so treat this list as a modest beginning.
  illustrationSpec:
    colors: ['#D2E2A0', '#F3E4B8', '#B6CE78']
    isLayered: true
    texture: speckled
    topping: whipped-cream
    dusting: nuts
    garnishes: [sandwich-cookie, banana]
    effects: [straw]

- id: gawafa-bil-laban
  name: Gawafa bil Laban
  aliases: [Egyptian Guava Milk]
  sourceId: traditional
  tags: [Regional, Fruity, Creamy, Kid-friendly]
  glass: Highball
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: guava, amount: 320, unit: g, note: 'White-fleshed, ripe and chilled' }
    - { name: milk, amount: 420, unit: ml, note: Very cold }
    - { name: sugar, amount: 2, unit: tbsp }
    - { name: mint, amount: 2, unit: piece, note: 'Sprigs, to garnish', isOptional: true }
  steps:
    - Trim both ends off the guavas and quarter them, leaving on the skin, which holds much of the scent.
    - Blend with the milk and sugar on low for 25 seconds, gently enough that the stony seeds stay whole.
    - Rub it through a sieve into a pitcher and discard the seeds.
    - Whisk briefly to bring back the froth, then pour and add the mint.
  servingTip: Offer it to visitors in the late afternoon, with a plate of butter cookies.
  info: Egypt's guavas are usually pale inside, so the drink is ivory, but pink ones work just as well. They are ready when they turn yellow and you can smell them from across the room.
  illustrationSpec:
    colors: ['#FDF8E6', '#F3E8C4']
    texture: creamy
    topping: foam
    garnishes: [mint]
    effects: [straw]

- id: majoon
  name: Majoon
  sourceId: traditional
  tags: [Regional, Nutty, Dessert, Sweet]
  glass: Milkshake glass
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: banana, amount: 220, unit: g, note: Peeled }
    - { name: dates, amount: 70, unit: g, note: 'Soft, pitted' }
    - { name: walnuts, amount: 30, unit: g }
    - { name: pistachios, amount: 20, unit: g }
    - { name: milk, amount: 300, unit: ml, note: Cold }
    - { name: vanilla ice cream, amount: 130, unit: g }
    - { name: sesame seeds, amount: 2, unit: tsp, note: Toasted }
    - { name: shredded coconut, amount: 1, unit: tbsp }
    - { name: honey, amount: 2, unit: tsp, note: To drizzle, isOptional: true }
  steps:
    - Pulse the walnuts and pistachios to coarse crumbs and tip half of them out for the topping.
    - Add the milk and dates to the blender and run it for 45 seconds.
    - Cut a few slices of banana to garnish, add the rest with the ice cream and blend for 15 seconds.
    - Pour, then cover the surface with the saved nuts, sesame, coconut and banana slices, and drizzle with honey.
  servingTip: Share it after a long hike, with spoons, and do not plan on dinner.
  info: The Persian name means a potion or concoction, and it is the grandest thing on the menu at an Iranian juice bar. Soft, dark Mazafati dates are the local choice and dissolve almost by themselves.
  illustrationSpec:
    colors: ['#EBD8B4', '#CDAE7E']
    texture: speckled
    dusting: pistachio
    drizzle: caramel
    garnishes: [banana]
    effects: [straw]

- id: lebanese-fruit-cocktail
  name: Lebanese Fruit Cocktail
  sourceId: traditional
  tags: [Regional, Berry, Dessert, Fruity]
  glass: Hurricane
  servings: 2
  prepMinutes: 15
  ingredients:
    - { name: strawberries, amount: 320, unit: g, note: Hulled and chilled }
    - { name: banana, amount: 160, unit: g, note: Peeled }
    - { name: mango, amount: 120, unit: g, note: Flesh }
    - { name: orange juice, amount: 120, unit: ml }
    - { name: kiwi, amount: 70, unit: g, note: Peeled }
    - { name: mascarpone, amount: 70, unit: g, note: Or ashta }
    - { name: orange flower water, amount: 0.5, unit: tsp }
    - { name: honey, amount: 2, unit: tbsp }
    - { name: pistachios, amount: 1, unit: tbsp, note: 'Chopped, to top', isOptional: true }
  steps:
    - Blend three quarters of the strawberries with the orange juice, half of the banana and half of the honey for 30 seconds.
    - Cut the mango, kiwi and the remaining banana and berries into large chunks, and stack most of them in tall glasses.
    - Pour the purée over the fruit, tapping the glasses so that it fills the gaps.
    - Soften the mascarpone with the orange flower water and drop a big spoonful on each.
    - Finish with the last of the fruit, the rest of the honey and the pistachios.
  servingTip: Set out a fork as well as a straw, since it is eaten first and drunk afterward.
  info: A cocktail at a Beirut juice bar has no alcohol, and this chunky style is ordered as shaqaf, meaning pieces. The proper topping is ashta, a scented clotted cream, which mascarpone comes close to.
  illustrationSpec:
    colors: ['#F5707A', '#E23E54']
    texture: creamy
    topping: cream
    dusting: pistachio
    garnishes: [kiwi, strawberry]
    inclusions: [strawberry]
    effects: [straw]
