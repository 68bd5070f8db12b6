- id: vanilla-milkshake
  name: Vanilla Milkshake
  sourceId: traditional
  tags: [Classic, Creamy, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: vanilla ice cream, amount: 260, unit: g }
    - { name: milk, amount: 90, unit: ml, note: 'Cold, preferably whole' }
    - { name: vanilla extract, amount: 1, unit: tsp }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Put the glass in the freezer and leave the ice cream on the counter for 8 minutes, until a spoon sinks in easily.
    - Pour the milk and vanilla into the blender and add the ice cream in small scoops.
    - Blend on low for 15 seconds, stopping as soon as a dimple forms in the center.
    - Pour into the frosted glass and top with whipped cream and the cherry.
  servingTip: Nothing goes better with a cheeseburger and a basket of salty fries.
  info: The secret of a thick shake is soft ice cream and very little milk. Rock-hard scoops tempt you to keep adding milk and keep blending, and both make it thin.
  illustrationSpec:
    colors: ['#FEF6DE', '#F6E6B8']
    texture: creamy
    topping: whipped-cream
    garnishes: [cherry]
    effects: [straw]

- id: chocolate-milkshake
  name: Chocolate Milkshake
  sourceId: traditional
  tags: [Classic, Chocolate, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: chocolate ice cream, amount: 260, unit: g, note: Slightly softened }
    - { name: milk, amount: 120, unit: ml, note: Cold }
    - { name: chocolate syrup, amount: 1.5, unit: tbsp }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
    - { name: dark chocolate, unit: to_taste, note: For grating, isOptional: true }
  steps:
    - Spin the milk and syrup together for 5 seconds, so that the syrup does not end up stuck under the blades.
    - Add the ice cream and pulse until the scoops break up, then blend on low for 10 seconds, until it flows in slow folds.
    - Pour, add a swirl of whipped cream and grate chocolate over it.
  servingTip: Make a little extra and bring it to the table in a cold metal cup, as a diner would.
  info: Chocolate ice cream and chocolate syrup together make what fountains call a double chocolate shake. For a darker, less sweet one, replace the syrup with a spoonful of cocoa powder.
  illustrationSpec:
    colors: ['#9E6E50', '#6E4129']
    texture: creamy
    topping: whipped-cream
    dusting: chocolate
    effects: [straw]

- id: strawberry-milkshake
  name: Strawberry Milkshake
  sourceId: traditional
  tags: [Classic, Berry, Summer, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 25
  ingredients:
    - { name: strawberries, amount: 130, unit: g, note: 'Ripe, hulled' }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: milk, amount: 30, unit: ml }
    - { name: sugar, amount: 2, unit: tsp }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
    - { name: strawberry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Slice the hulled strawberries, sprinkle them with the sugar and refrigerate for 20 minutes, until syrupy.
    - Purée the berries and their syrup with the milk for 20 seconds.
    - Add the ice cream straight from the freezer and pulse until no white is left.
    - Pour into a tall glass and finish with whipped cream and the whole berry.
  servingTip: Make it in June, when local berries are red all the way through, and serve it with shortbread.
  info: The fruit provides most of the liquid, which is why there is only a splash of milk. Out of season, thawed frozen berries have more flavor than pale fresh ones.
  illustrationSpec:
    colors: ['#FBC4CC', '#F594A6']
    texture: speckled
    topping: whipped-cream
    garnishes: [strawberry]
    effects: [straw]

- id: banana-milkshake
  name: Banana Milkshake
  sourceId: traditional
  tags: [Classic, Fruity, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: banana, amount: 110, unit: g, note: 'Well speckled, peeled' }
    - { name: vanilla ice cream, amount: 165, unit: g }
    - { name: milk, amount: 120, unit: ml, note: Cold }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
  steps:
    - Cut a thick diagonal slice from the banana and notch it for the rim.
    - Blend the rest with the milk for 20 seconds, until there are no lumps to block a straw.
    - Add the ice cream and give it 10 seconds on low.
    - Pour, top with whipped cream and fit the slice onto the glass.
  servingTip: It is very good with a grilled cheese or a BLT.
  info: Banana thickens a shake by itself, so this takes less ice cream and more milk than most. Fruit with any green on its peel will leave a starchy film on your teeth.
  illustrationSpec:
    colors: ['#FEF3C4', '#F8E194']
    texture: creamy
    topping: whipped-cream
    garnishes: [banana]
    effects: [straw]

- id: cookies-and-cream-milkshake
  name: Cookies and Cream Milkshake
  aliases: [Oreo Milkshake]
  sourceId: traditional
  tags: [Classic, Chocolate, Dessert, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: chocolate sandwich cookies, amount: 55, unit: g }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: milk, amount: 120, unit: ml }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
  steps:
    - Crush the cookies roughly in a bag, filling and all, and keep a pinch of crumbs for the top.
    - Blend half of them with the milk and ice cream for 20 seconds, to flavor the base.
    - Add the other half and pulse twice, so that they stay in crunchy bits.
    - Pour, pile on the whipped cream and sprinkle with the saved crumbs.
  servingTip: Find the widest straw you have, and keep a spoon for the sludge of cookie at the end.
  info: Adding the cookies in two rounds gives you both flavor and texture. Put them all in at the start and you get a smooth, gray shake with nothing to chew.
  illustrationSpec:
    colors: ['#F3EDE3', '#D8CDC0']
    texture: speckled
    topping: whipped-cream
    dusting: chocolate
    garnishes: [sandwich-cookie]
    effects: [straw]

- id: black-and-white-milkshake
  name: Black and White Milkshake
  sourceId: traditional
  tags: [Classic, Chocolate, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: vanilla ice cream, amount: 260, unit: g }
    - { name: chocolate syrup, amount: 3, unit: tbsp }
    - { name: milk, amount: 90, unit: ml }
    - { name: whipped cream, amount: 15, unit: g, isOptional: true }
  steps:
    - Draw a third of the syrup in lines down the inside of the glass, and freeze it for 5 minutes so that they hold.
    - Blend the ice cream and milk with the remaining syrup for 15 seconds, until it is a light tan.
    - Pour straight down the center of the glass and cap it with whipped cream.
  servingTip: Have it New York luncheonette style, with a patty melt and a pickle.
  info: In the Northeast, a black and white means vanilla ice cream with chocolate syrup. It is lighter than a chocolate shake, and you can taste the vanilla behind the cocoa.
  illustrationSpec:
    colors: ['#E2CBB2', '#C8A686']
    texture: creamy
    topping: whipped-cream
    drizzle: chocolate
    effects: [straw]

- id: peanut-butter-milkshake
  name: Peanut Butter Milkshake
  sourceId: traditional
  tags: [Classic, Nutty, Kid-friendly]
  glass: Pint
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: peanut butter, amount: 3, unit: tbsp, note: Smooth }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: milk, amount: 120, unit: ml }
    - { name: honey, amount: 1, unit: tsp }
    - { name: peanuts, amount: 1, unit: tbsp, note: 'Salted and chopped, to top', isOptional: true }
  steps:
    - Blend the peanut butter, honey and milk for 15 seconds. Peanut butter that meets the ice cream first freezes into lumps.
    - Add the ice cream and blend on low for 15 seconds, until dense and satiny.
    - Pour into a pint glass and cover the surface with the chopped peanuts.
  servingTip: Drop a spoonful of grape jelly into the bottom of the glass for the straw to find.
  info: This is a job for ordinary no-stir peanut butter, which is finely ground and well salted. The natural kind leaves a slight grit and an oily film.
  illustrationSpec:
    colors: ['#EFD6A8', '#DAB070']
    texture: creamy
    dusting: nuts
    effects: [straw]

- id: salted-caramel-milkshake
  name: Salted Caramel Milkshake
  sourceId: traditional
  tags: [Modern classic, Sweet, Dessert, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: caramel sauce, amount: 3, unit: tbsp, note: At room temperature }
    - { name: vanilla ice cream, amount: 260, unit: g }
    - { name: coarse salt, amount: 0.25, unit: tsp, note: Flaky if possible }
    - { name: milk, amount: 90, unit: ml }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
  steps:
    - Blend two thirds of the caramel and half of the salt with the milk for 10 seconds, until no sauce sticks to the bottom.
    - Add the ice cream and blend for 15 seconds, then taste. The salt should be noticeable just after the sweetness.
    - Pour and top with whipped cream, the remaining caramel and as much of the remaining salt as you like.
  servingTip: Put out a bowl of pretzels for scooping up the cream.
  info: Cold and cream both soften caramel, so buy the darkest, most nearly bitter sauce you can. If you only have fine table salt, use half as much and put it all in the blender.
  illustrationSpec:
    colors: ['#F0D2A0', '#DCA864']
    texture: creamy
    topping: whipped-cream
    drizzle: caramel
    effects: [straw]

- id: mint-chocolate-chip-milkshake
  name: Mint Chocolate Chip Milkshake
  sourceId: traditional
  tags: [Classic, Chocolate, Herbal, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 12
  ingredients:
    - { name: mint chocolate chip ice cream, amount: 260, unit: g }
    - { name: milk, amount: 105, unit: ml }
    - { name: dark chocolate, amount: 15, unit: g }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Shave a little of the chocolate for the top. Microwave the rest in bursts of 15 seconds until melted, then cool it for 5 minutes.
    - Blend the ice cream and milk on low for 10 seconds.
    - Drizzle the melted chocolate over the surface in thin threads, let them harden, then pulse once to shatter them.
    - Pour and add the whipped cream, shavings and mint.
  servingTip: Poured into small glasses, it does the job of an after-dinner mint.
  info: The chips in the ice cream tend to sink, but melted chocolate freezes into flakes light enough to stay afloat and fit up a straw. Gelato makers use the same method for stracciatella.
  illustrationSpec:
    colors: ['#CDEFD8', '#9CDCB8']
    texture: speckled
    topping: whipped-cream
    dusting: chocolate
    garnishes: [mint]
    effects: [straw]

- id: coffee-milkshake
  name: Coffee Milkshake
  aliases: [Coffee Cabinet]
  sourceId: traditional
  tags: [Classic, Regional, Creamy]
  glass: Pint
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: coffee ice cream, amount: 200, unit: g }
    - { name: coffee syrup, amount: 30, unit: ml }
    - { name: milk, amount: 180, unit: ml, note: Very cold }
    - { name: coffee beans, amount: 3, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Froth the milk and coffee syrup in the blender on high for 10 seconds.
    - Add the ice cream and blend for 20 seconds. It should be bubbly and pourable, looser than most shakes.
    - Pour into a pint glass and rest the coffee beans on the bubbles.
  servingTip: Rhode Islanders have it with clam cakes or a few hot wieners.
  info: In Rhode Island a milkshake with ice cream is called a cabinet, and coffee is the flavor to order. Without the local syrup, dissolve instant coffee and twice as much sugar in a little hot water.
  illustrationSpec:
    colors: ['#D8B690', '#B58A5C']
    texture: creamy
    topping: foam
    toppingColor: '#EEDCC2'
    garnishes: [coffee-beans]
    effects: [straw]

- id: cherry-vanilla-milkshake
  name: Cherry Vanilla Milkshake
  sourceId: traditional
  tags: [Classic, Fruity, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: cherries, amount: 80, unit: g, note: 'Pitted, fresh or thawed' }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: cherry syrup, amount: 15, unit: ml, note: Or syrup from the maraschino jar }
    - { name: milk, amount: 60, unit: ml }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Chop a third of the pitted cherries finely, and purée the others with the syrup and milk for 30 seconds.
    - Add the ice cream and blend for 10 seconds, until rosy.
    - Fold in the chopped fruit with a spoon and pour.
    - Top with whipped cream and the maraschino cherry, stem up.
  servingTip: One glass and two straws is the traditional arrangement for a date.
  info: Real cherries give depth and the syrup gives the bright, almond-like soda fountain taste, and the shake needs both. Jarred sour cherries make a sharper version that adults tend to prefer.
  illustrationSpec:
    colors: ['#F2B4C4', '#DE7C9A']
    texture: speckled
    topping: whipped-cream
    garnishes: [cherry]
    effects: [straw]

- id: peach-milkshake
  name: Peach Milkshake
  sourceId: traditional
  tags: [Fruity, Summer, Classic, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 22
  ingredients:
    - { name: peach, amount: 150, unit: g, note: Dead ripe }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: brown sugar, amount: 2, unit: tsp }
    - { name: lemon juice, amount: 1, unit: tsp }
    - { name: milk, amount: 30, unit: ml }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
  steps:
    - Cut a slice from the peach for the rim, then peel and pit the rest.
    - Mash it with the sugar and lemon juice and chill for 15 minutes.
    - Blend most of the mash with the milk and ice cream for 15 seconds.
    - Stir in the remaining mash for soft bits of fruit, and serve with whipped cream and the slice.
  servingTip: Make it in July, at the height of the peach season, to follow a fried chicken sandwich.
  info: Sugaring the fruit keeps the pieces tender, where plain ones would freeze hard against the ice cream. In winter, canned peaches make a better shake than imported fresh ones.
  illustrationSpec:
    colors: ['#FFE2BC', '#FCC28E']
    texture: creamy
    topping: whipped-cream
    garnishes: [peach]
    effects: [straw]

- id: pineapple-milkshake
  name: Pineapple Milkshake
  sourceId: traditional
  tags: [Tropical, Classic, Fruity, Kid-friendly]
  glass: Hurricane
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: pineapple, amount: 120, unit: g, note: 'Canned, drained and chilled' }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: milk, amount: 45, unit: ml }
    - { name: lime juice, amount: 1, unit: tsp }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Set a piece of the pineapple aside with the cherry, and pulse the rest with the lime juice to a coarse crush.
    - Add the ice cream and milk and blend for 12 seconds, leaving small shreds of fruit.
    - Pour into a tall glass and decorate with the pineapple and cherry.
  servingTip: This old drive-in flavor is just right with a pulled pork sandwich.
  info: Canned pineapple is the better choice here. The heat of canning destroys bromelain, the enzyme in the fresh fruit that turns dairy bitter.
  illustrationSpec:
    colors: ['#FFF5C0', '#FCE482']
    texture: creamy
    garnishes: [pineapple, cherry]
    effects: [straw]

- id: butterscotch-milkshake
  name: Butterscotch Milkshake
  sourceId: traditional
  tags: [Classic, Sweet, Kid-friendly]
  glass: Milkshake glass
  servings: 2
  prepMinutes: 30
  ingredients:
    - { name: vanilla ice cream, amount: 460, unit: g }
    - { name: dark brown sugar, amount: 55, unit: g }
    - { name: butter, amount: 25, unit: g }
    - { name: heavy cream, amount: 60, unit: ml }
    - { name: milk, amount: 180, unit: ml }
    - { name: salt, amount: 0.25, unit: tsp }
  steps:
    - Melt the butter with the sugar and salt over medium heat and let it bubble for 3 minutes, until it goes from sandy to smooth.
    - Standing back from the spatter, whisk in the cream and cook for 1 minute.
    - Cool the sauce for 20 minutes, until it is no warmer than the room.
    - Blend most of it with the milk, then add the ice cream and blend for 15 seconds.
    - Pour into glasses and spoon the remaining sauce over the top.
  servingTip: A plate of tart apple slices gives some welcome relief between sips.
  info: Butterscotch is brown sugar cooked in butter, so it is mellower than caramel and far harder to burn. A jar of sauce will do in a hurry, but few of them taste of butter.
  illustrationSpec:
    colors: ['#F4D9A0', '#E2B264']
    texture: creamy
    drizzle: caramel
    effects: [straw]

- id: neapolitan-milkshake
  name: Neapolitan Milkshake
  sourceId: traditional
  tags: [Classic, Chocolate, Berry, Kid-friendly]
  glass: Milkshake glass
  servings: 2
  prepMinutes: 20
  ingredients:
    - { name: chocolate ice cream, amount: 200, unit: g }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: strawberry ice cream, amount: 200, unit: g }
    - { name: milk, amount: 180, unit: ml }
    - { name: whipped cream, amount: 40, unit: g, isOptional: true }
    - { name: maraschino cherries, amount: 2, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Blend the chocolate ice cream with a third of the milk, divide it between the glasses and freeze them for 5 minutes.
    - Rinse the blender in cold water and blend the vanilla ice cream with half of the remaining milk.
    - Ease it onto the chocolate with a spoon, starting at the edge, and freeze for another 5 minutes.
    - Blend the strawberry ice cream with the last of the milk and spoon it on top.
    - Finish with whipped cream and the cherries.
  servingTip: Slide the straw up and down to choose your flavor.
  info: Here is the shake for someone who cannot decide. The stripes stay sharp only if each layer is very thick, so do not be tempted to add more milk.
  illustrationSpec:
    colors: ['#F7AEBC', '#FCF2D6', '#85573A']
    isLayered: true
    texture: creamy
    topping: whipped-cream
    garnishes: [cherry]
    effects: [straw]

- id: orange-cream-milkshake
  name: Orange Cream Milkshake
  aliases: [Creamsicle Shake]
  sourceId: traditional
  tags: [Citrus, Classic, Summer, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: orange sherbet, amount: 130, unit: g }
    - { name: vanilla ice cream, amount: 130, unit: g }
    - { name: orange juice, amount: 45, unit: ml, note: Cold }
    - { name: milk, amount: 45, unit: ml }
    - { name: orange, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Blend the ice cream and milk for 10 seconds and scrape the mixture into a cup.
    - Without rinsing the blender, blend the sherbet and orange juice for 10 seconds.
    - Pour the two into a tall glass by turns, give it a single stir to marble them and add the orange wheel.
  servingTip: Drink it on the front steps on the kind of evening when an ice cream truck might come by.
  info: The pleasure of the ice cream bar is in tasting sharp orange and then mild vanilla, and marbling preserves that. Blending it all together is quicker and gives a softer, more even flavor.
  illustrationSpec:
    colors: ['#FFF0D2', '#FFB866', '#FFE6BE', '#FFA548']
    texture: creamy
    garnishes: [orange-wheel]
    effects: [straw]

- id: vanilla-mint-milkshake
  name: Vanilla Mint Milkshake
  aliases: [Shamrock Shake]
  sourceId: traditional
  tags: [Holiday, Herbal, Classic, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: vanilla ice cream, amount: 260, unit: g }
    - { name: peppermint extract, amount: 0.125, unit: tsp }
    - { name: milk, amount: 120, unit: ml }
    - { name: food coloring, unit: to_taste, note: Green, isOptional: true }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Stir the peppermint extract into the milk. Add the coloring by the drop until it is much greener than you want the shake, as ice cream will pale it.
    - Blend the mint milk with the ice cream for 20 seconds, until there are no streaks.
    - Pour and top with a tall swirl of whipped cream and the cherry.
  servingTip: Make a round on March 17, so that the children have something green to toast with.
  info: This copy of the fast-food St. Patrick's Day special is a vanilla shake with only a breath of mint. Too much extract tastes like toothpaste, and the only cure is more ice cream.
  illustrationSpec:
    colors: ['#BCEBB4', '#84D48C']
    texture: creamy
    topping: whipped-cream
    garnishes: [cherry]
    effects: [straw]

- id: blackberry-milkshake
  name: Blackberry Milkshake
  sourceId: traditional
  tags: [Berry, Summer, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 30
  ingredients:
    - { name: blackberries, amount: 140, unit: g }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: milk, amount: 45, unit: ml }
    - { name: sugar, amount: 1, unit: tbsp }
  steps:
    - Keep a couple of blackberries for the top. Cook the rest with the sugar for 5 minutes, crushing them, until jammy.
    - Press them through a sieve into a metal bowl and cool it in the freezer for 20 minutes.
    - Streak the glass with a spoonful of the purée and blend the remainder with the milk and ice cream for 15 seconds.
    - Pour and add the whole berries.
  servingTip: It is a fair reward for an afternoon of picking among the thorns.
  info: Burger stands in the Pacific Northwest sell these all through late summer, often made with Oregon marionberries. A few minutes of cooking concentrates the fruit enough to hold its own against the cream.
  illustrationSpec:
    colors: ['#C690C0', '#96529A']
    texture: creamy
    drizzle: berry
    garnishes: [blackberry]
    effects: [straw]

- id: butter-pecan-milkshake
  name: Butter Pecan Milkshake
  sourceId: traditional
  tags: [Nutty, Classic, Fall]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 18
  ingredients:
    - { name: pecans, amount: 35, unit: g }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: butter, amount: 2, unit: tsp, note: Salted }
    - { name: brown sugar, amount: 2, unit: tsp }
    - { name: milk, amount: 105, unit: ml }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
  steps:
    - Fry the pecans in the butter over medium-low heat for 4 minutes, until the foam turns brown and smells nutty.
    - Toss with the sugar, scrape onto a plate and leave for 10 minutes to crisp.
    - Chop a few for the top, and blend the rest with the milk for 40 seconds.
    - Add the ice cream, blend for 10 seconds and serve under whipped cream and the chopped nuts.
  servingTip: Fry extra pecans, because people will eat them off the plate while they cool.
  info: The brown specks in the skillet carry most of the butter flavor, so get them all onto the plate. Pecans scorch suddenly; take them off the heat when they are only a shade darker.
  illustrationSpec:
    colors: ['#EEDAB6', '#D4B280']
    texture: speckled
    topping: whipped-cream
    dusting: nuts
    effects: [straw]

- id: date-shake
  name: Date Shake
  sourceId: traditional
  tags: [Regional, Classic, Sweet, Kid-friendly]
  glass: Tumbler
  servings: 1
  prepMinutes: 20
  ingredients:
    - { name: dates, amount: 70, unit: g, note: 'Medjool, pitted and chopped' }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: milk, amount: 75, unit: ml, note: Cold }
    - { name: hot water, amount: 45, unit: ml }
    - { name: nutmeg, unit: to_taste, note: For grating, isOptional: true }
  steps:
    - Pour the hot water over the dates and leave for 15 minutes, until they are cool and mash easily.
    - Blend them, with any water that is left, and the milk for 45 seconds, to a smooth tan paste.
    - Add the ice cream and pulse until just combined.
    - Pour into a tumbler and grate a little nutmeg on top.
  servingTip: It is sweet enough that two people can happily split one.
  info: The date farms around Palm Springs have sold these to desert motorists for generations. Make the paste first, because dates that hit ice cream whole turn as hard as toffee.
  illustrationSpec:
    colors: ['#E8D0AA', '#CBA572']
    texture: speckled
    dusting: nutmeg
    effects: [straw]

- id: maple-walnut-milkshake
  name: Maple Walnut Milkshake
  sourceId: traditional
  tags: [Nutty, Sweet, Fall]
  glass: Jar
  servings: 1
  prepMinutes: 30
  ingredients:
    - { name: maple syrup, amount: 2, unit: tbsp, note: Dark }
    - { name: walnuts, amount: 25, unit: g }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: milk, amount: 75, unit: ml }
    - { name: salt, unit: to_taste }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
  steps:
    - Toast the walnuts at 175°C (350°F) for 7 minutes, until golden inside when you break one.
    - Chop them, stir them into the maple syrup with a pinch of salt and let them cool for 8 minutes.
    - Lift out a spoonful of the sticky nuts. Blend the rest, syrup included, with the milk and ice cream for 20 seconds.
    - Pour into a jar and top with whipped cream and the saved nuts.
  servingTip: Have it with a warm cider doughnut after a day of looking at fall leaves.
  info: Maple walnut is an old favorite in New England and eastern Canada, and nuts in syrup are the sundae topping known as wet walnuts. The paler grades of syrup are too delicate to taste through ice cream.
  illustrationSpec:
    colors: ['#F1DDB8', '#D9B684']
    texture: speckled
    topping: whipped-cream
    dusting: nuts
    drizzle: caramel
    effects: [straw]

- id: raspberry-ripple-milkshake
  name: Raspberry Ripple Milkshake
  sourceId: traditional
  tags: [Berry, Summer, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: raspberries, amount: 80, unit: g }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: raspberry jam, amount: 1, unit: tbsp }
    - { name: milk, amount: 75, unit: ml }
  steps:
    - Crush all but a few of the raspberries with the jam, and sieve the mixture into a thick, glossy sauce.
    - Blend the ice cream and milk for 12 seconds, keeping it stiff.
    - Fill the glass in three rounds, running sauce around the edge before each one.
    - Twist a knife through it once, and top with the whole berries.
  servingTip: Stick a fan wafer in it for the full British seaside effect.
  info: The fruit stays out of the blender so that it arrives in sharp streaks against plain vanilla. Jam gives the sauce enough body to hold a ripple without bleeding.
  illustrationSpec:
    colors: ['#FEF4E2', '#F8BCCA', '#FDEEDC', '#F08CA6']
    texture: creamy
    drizzle: berry
    garnishes: [raspberry]
    effects: [straw]
